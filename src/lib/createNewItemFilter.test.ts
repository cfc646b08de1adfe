import { createNewItemFilter } from './createNewItemFilter';

const createItems = (...times: number[]) => times.map((createdAt) => ({ createdAt }));

test('the first result has no new items', () => {
  expect(createNewItemFilter()(createItems(20, 10))).toEqual([]);
});

test('a later result gives its new items oldest first', () => {
  const filterNewItems = createNewItemFilter();
  filterNewItems(createItems(10));

  expect(filterNewItems(createItems(30, 20, 10))).toEqual([{ createdAt: 20 }, { createdAt: 30 }]);
});

test('an item after an empty first result is new', () => {
  const filterNewItems = createNewItemFilter();
  filterNewItems([]);

  expect(filterNewItems(createItems(10))).toEqual([{ createdAt: 10 }]);
});

test('an older item that enters the query limit is not new', () => {
  const filterNewItems = createNewItemFilter();
  filterNewItems(createItems(30, 20));

  expect(filterNewItems(createItems(20, 10))).toEqual([]);
});
