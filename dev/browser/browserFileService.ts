import { Asset } from 'expo-asset';

import type { FileService } from '@/services/files/FileService';

import { pickBrowserFile } from './pickBrowserFile';

function downloadFile(name: string, mimeType: string, content: BlobPart): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** A download takes the place of the share sheet. */
export const browserFileService: FileService = {
  readAssetBytes: async (asset) => {
    const { uri } = Asset.fromModule(asset);
    const response = await fetch(uri);
    if (!response.ok) {
      throw new Error(`GET ${uri} returned status ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
  pickFile: async () => {
    const file = await pickBrowserFile();
    return file && { name: file.name, sizeInBytes: file.size, readText: () => file.text() };
  },
  shareFile: ({ name, mimeType, text }) => downloadFile(name, mimeType, text),
  shareImage: ({ name, pngBase64 }) =>
    downloadFile(
      name,
      'image/png',
      Uint8Array.from(atob(pngBase64), (byte) => byte.charCodeAt(0)),
    ),
  shareText: (text) => downloadFile('shared.txt', 'text/plain', text),
  // The browser makes no copies.
  removeTemporaryFiles: () => undefined,
};
