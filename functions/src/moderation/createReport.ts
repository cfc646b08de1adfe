import { createReportContract } from '@inkgrove/domain';

import { createCallable } from '../lib/createCallable';
import { submitReport } from './submitReport';

export const createReport = createCallable(createReportContract, async (request, uid) => {
  await submitReport(request, uid);
  return {};
});
