import { type DownloadCursor, downloadDataContract, type DownloadPage } from '@inkgrove/domain';

import { callFunction } from '@/lib/firebase/callFunction';
import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';

/** Returns a JSON file's text: an object with one array of documents for each collection. */
export async function fetchAccountData(firebase: FirebaseClient): Promise<string> {
  const documentsBySection: Record<string, unknown[]> = {};
  let cursor: DownloadCursor | null = null;
  do {
    const page: DownloadPage = await callFunction(firebase, downloadDataContract, { cursor });
    for (const { section, json } of page.documents) {
      (documentsBySection[section] ??= []).push(JSON.parse(json));
    }
    cursor = page.nextCursor;
  } while (cursor !== null);
  return JSON.stringify(documentsBySection, null, 2);
}
