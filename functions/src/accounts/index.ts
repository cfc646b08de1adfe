export { changeHandle } from './changeHandle';
export { createUser } from './createUser';
export { mergeAccount } from './mergeAccount';
export { onUserUpdated } from './onUserUpdated';
export { requestCode } from './requestCode';
export { setRole } from './setRole';
export { verifyCode } from './verifyCode';
