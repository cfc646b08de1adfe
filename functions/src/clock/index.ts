export { getServerTime } from './getServerTime';
