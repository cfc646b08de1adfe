export { createCustomBook } from './createCustomBook';
