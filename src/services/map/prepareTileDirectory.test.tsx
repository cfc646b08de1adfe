// expo-file-system runs on the in-memory file system that it ships for jest-expo.
import { getTileId } from '@inkgrove/domain';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { prepareTileDirectory } from './prepareTileDirectory';
import { serializeTileArchive } from './tileArchive';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const WEST_TILE = { zoom: 8, x: 126, y: 82 };
const EAST_TILE = { zoom: 8, x: 200, y: 82 };
const ARCHIVE = serializeTileArchive(
  new Map([
    [getTileId(WEST_TILE), Uint8Array.of(1, 2)],
    [getTileId(EAST_TILE), Uint8Array.of(3)],
  ]),
);

function mockAssetDownload(downloadAsync: () => Promise<Partial<Asset>>) {
  jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync } as Asset);
}

function bundleArchive(hash: string, bytes = ARCHIVE) {
  const file = new File(Paths.cache, `ExponentAsset-${hash}.inktiles`);
  file.create({ overwrite: true });
  file.write(bytes);
  mockAssetDownload(() => Promise.resolve({ hash, localUri: file.uri }));
}

afterEach(() => {
  jest.restoreAllMocks();
  const directory = new Directory(Paths.cache, 'map-tiles');
  if (directory.exists) directory.delete();
});

test('only the requested tiles are written, at zoom/x/y', async () => {
  bundleArchive('v1');
  const { uri, extractTiles } = await prepareTileDirectory();

  await extractTiles([WEST_TILE]);

  expect([...new File(`${uri}/8/126/82`).bytesSync()]).toEqual([1, 2]);
  expect(new File(`${uri}/8/200/82`).exists).toBe(false);
});

test('tiles above the stored zoom extract their shared parent once', async () => {
  bundleArchive('v1');
  const { extractTiles } = await prepareTileDirectory();

  const fileCount = await extractTiles([504, 505].map((x) => ({ zoom: 10, x, y: 328 })));

  expect(fileCount).toBe(1);
});

test('a later start keeps the tiles of the same version', async () => {
  bundleArchive('v1');
  await (await prepareTileDirectory()).extractTiles([WEST_TILE]);

  expect(await (await prepareTileDirectory()).extractTiles([WEST_TILE])).toBe(0);
});

test('a new version removes the tiles of the old one', async () => {
  bundleArchive('v1');
  const oldDirectory = await prepareTileDirectory();
  await oldDirectory.extractTiles([WEST_TILE]);
  bundleArchive('v2');

  await prepareTileDirectory();

  expect(new File(`${oldDirectory.uri}/8/126/82`).exists).toBe(false);
});

test('a tile that the system evicted is written again', async () => {
  bundleArchive('v1');
  const { uri, extractTiles } = await prepareTileDirectory();
  await extractTiles([WEST_TILE]);
  new File(`${uri}/8/126/82`).delete();

  expect(await extractTiles([WEST_TILE])).toBe(1);
});

test('a write that fails leaves no tile, and the next attempt writes it', async () => {
  bundleArchive('v1');
  const { uri, extractTiles } = await prepareTileDirectory();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(extractTiles([WEST_TILE])).rejects.toThrow('ENOSPC');

  expect(new File(`${uri}/8/126/82`).exists).toBe(false);
  expect(await extractTiles([WEST_TILE])).toBe(1);
});

test('a truncated archive is rejected', async () => {
  bundleArchive('v1', ARCHIVE.subarray(0, 10));

  await expect(prepareTileDirectory()).rejects.toThrow('expected 24 bytes at offset 4, got 6');
});

test('a failed copy of the asset is rejected', async () => {
  mockAssetDownload(() => Promise.reject(new Error('Unable to download asset')));

  await expect(prepareTileDirectory()).rejects.toThrow('Unable to download asset');
});

test('a copy of the asset that hangs is rejected after 60 s', async () => {
  jest.useFakeTimers();
  mockAssetDownload(() => new Promise(() => undefined));

  const directoryPromise = prepareTileDirectory();
  jest.advanceTimersByTime(60_000);
  jest.useRealTimers();

  await expect(directoryPromise).rejects.toThrow('no response in 60000 ms');
});
