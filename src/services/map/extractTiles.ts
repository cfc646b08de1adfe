import { forEachInSlices } from '@inkgrove/domain';

import { parseTileArchive } from './tileArchive';

/** A directory on the device. Paths are relative to it. */
export interface TileDirectory {
  hasFile: (filePath: string) => boolean;
  writeFile: (filePath: string, content: Uint8Array) => void;
  removeAllFiles: () => void;
}

/** Fills `directory` with the archive's tiles, unless it already holds that `version` in full. */
export async function extractTiles(
  directory: TileDirectory,
  version: string,
  readArchive: () => Promise<Uint8Array>,
): Promise<void> {
  // Android evicts the oldest cache files first, so a partial eviction removes the start marker.
  const startMarker = `${version}.started`;
  const endMarker = `${version}.completed`;
  if (directory.hasFile(startMarker) && directory.hasFile(endMarker)) return;

  const images = parseTileArchive(await readArchive());
  directory.removeAllFiles();
  directory.writeFile(startMarker, Uint8Array.of(1));
  await forEachInSlices(images, ([tilePath, image]) => directory.writeFile(tilePath, image));
  directory.writeFile(endMarker, Uint8Array.of(1));
}
