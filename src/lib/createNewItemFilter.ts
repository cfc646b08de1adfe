/**
 * Returns a filter for the successive results of a newest-first listener. The first result is the
 * baseline; each later call returns the items created since the previous one, oldest first.
 */
export function createNewItemFilter<Item extends { createdAt: number }>(): (
  items: Item[],
) => Item[] {
  let latestCreatedAt: number | null = null;
  return (items) => {
    const threshold = latestCreatedAt;
    latestCreatedAt = Math.max(threshold ?? 0, items[0]?.createdAt ?? 0);
    return threshold === null ? [] : items.filter((item) => item.createdAt > threshold).reverse();
  };
}
