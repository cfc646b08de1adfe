import { createReportContract, type ReportForm, type ReportTarget } from '@inkgrove/domain';

import { callFunction } from '@/lib/firebase/callFunction';
import type { Session } from '@/lib/session/Session';

export async function createReport(
  session: Session,
  target: ReportTarget,
  form: ReportForm,
): Promise<void> {
  await callFunction(session.firebase, createReportContract, { target, ...form });
}
