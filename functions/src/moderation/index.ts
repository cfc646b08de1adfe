export { createReport } from './createReport';
export { getCaseContext } from './getCaseContext';
export { resolveReport } from './resolveReport';
export { undoModerationAction } from './undoModerationAction';
