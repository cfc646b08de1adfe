export { onListChangeCreated } from './onListChangeCreated';
