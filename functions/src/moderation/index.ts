export { createReport } from './submitReport';
export { getCaseContext } from './getCaseContext';
export { resolveReport } from './resolveReport';
export { undoModerationAction } from './undoModerationAction';
