import { MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH } from '@inkgrove/domain';

export const LONGEST_BOOK_TEXTS = {
  title: ''.padEnd(MAX_TITLE_LENGTH, 'Piranesi and the Extraordinarily Long Afternoon of Tides '),
  author: ''.padEnd(MAX_AUTHOR_LENGTH, 'Maximiliana Featherstonehaugh-Cholmondeley '),
};
