import type { Page } from '@playwright/test';

/**
 * Replaces `fieldPath` with a field that no document has, in each query of a collection whose id
 * starts with `collectionPrefix`. An order by that field matches nothing, which gives an empty state
 * on the seeded database.
 */
export function replaceQueryField(page: Page, collectionPrefix: string, fieldPath: string) {
  return page.route(/Listen\/channel/, (route) => {
    const postData = route.request().postData() ?? '';
    return route.fallback(
      postData.includes(collectionPrefix)
        ? { postData: postData.replaceAll(fieldPath, 'missingField') }
        : {},
    );
  });
}
