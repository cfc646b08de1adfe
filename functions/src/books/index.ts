export { createCustomBook } from './createCustomBook';
export { onBookUpdated } from './onBookUpdated';
