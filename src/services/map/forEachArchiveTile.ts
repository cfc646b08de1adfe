import { forEachInSlices } from '@inkgrove/domain';
import { Unzip } from 'fflate';

/** Holds about 8 tiles, so that one step stays well below the duration of a frame. */
const CHUNK_SIZE = 8192;

function splitIntoChunks(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_SIZE) }, (_, index) =>
    bytes.subarray(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

/** Reads a ZIP archive of PNG images named `zoom/x/y`, yielding to the event loop as it goes. */
export async function forEachArchiveTile(
  archive: Uint8Array,
  onTile: (tilePath: string, image: Uint8Array<ArrayBuffer>) => void,
): Promise<void> {
  let tileCount = 0;
  const unzip = new Unzip((entry) => {
    const image = new Uint8Array(entry.originalSize ?? 0);
    let offset = 0;
    entry.ondata = (error, bytes, isFinal) => {
      if (error) throw error;
      image.set(bytes, offset);
      offset += bytes.length;
      if (isFinal) onTile(entry.name, image);
    };
    entry.start();
    tileCount += 1;
  });
  const chunks = splitIntoChunks(archive);
  await forEachInSlices(chunks, (chunk, index) => unzip.push(chunk, index === chunks.length - 1));
  if (tileCount === 0) throw new Error(`archive of ${archive.length} bytes contains no tiles`);
}
