export { createReport } from './createReport';
export { resolveReport } from './resolveReport';
export { undoModerationAction } from './undoModerationAction';
