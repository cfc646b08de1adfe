import { extractTiles } from './extractTiles';
import { serializeTileArchive } from './tileArchive';

function createMemoryDirectory() {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    hasFile: (filePath: string) => files.has(filePath),
    writeFile: (filePath: string, content: Uint8Array) => void files.set(filePath, content),
    removeAllFiles: () => files.clear(),
  };
}

function createArchiveReader(tiles: Record<string, Uint8Array>) {
  const archive = serializeTileArchive(new Map(Object.entries(tiles)));
  return jest.fn(() => Promise.resolve(archive));
}

test('extractTiles writes each tile at zoom/x/y', async () => {
  const directory = createMemoryDirectory();

  await extractTiles(
    directory,
    'v1',
    createArchiveReader({ '0/0/0': Uint8Array.of(1, 2), '1/0/1': Uint8Array.of(7) }),
  );

  expect(directory.files.get('0/0/0')).toEqual(Uint8Array.of(1, 2));
  expect(directory.files.get('1/0/1')).toEqual(Uint8Array.of(7));
});

test('extractTiles does not read the archive of a version that is complete', async () => {
  const directory = createMemoryDirectory();
  const readArchive = createArchiveReader({ '0/0/0': Uint8Array.of(1) });

  await extractTiles(directory, 'v1', readArchive);
  await extractTiles(directory, 'v1', readArchive);

  expect(readArchive).toHaveBeenCalledTimes(1);
});

test('extractTiles removes the tiles of an earlier version', async () => {
  const directory = createMemoryDirectory();
  await extractTiles(directory, 'v1', createArchiveReader({ '5/1/1': Uint8Array.of(1) }));

  await extractTiles(directory, 'v2', createArchiveReader({ '5/2/2': Uint8Array.of(2) }));

  expect([directory.hasFile('5/1/1'), directory.hasFile('5/2/2')]).toEqual([false, true]);
});

test('extractTiles starts again after a failed write', async () => {
  const directory = createMemoryDirectory();
  const readArchive = createArchiveReader({ '0/0/0': Uint8Array.of(1), '1/0/0': Uint8Array.of(2) });
  const writeFile = (filePath: string, content: Uint8Array) => {
    if (filePath === '1/0/0') throw new Error('ENOSPC');
    directory.writeFile(filePath, content);
  };
  await expect(extractTiles({ ...directory, writeFile }, 'v1', readArchive)).rejects.toThrow(
    'ENOSPC',
  );

  await extractTiles(directory, 'v1', readArchive);

  expect(directory.hasFile('1/0/0')).toBe(true);
});

test('extractTiles rejects bytes that are not an archive', async () => {
  const readArchive = () => Promise.resolve(new Uint8Array(100));

  await expect(extractTiles(createMemoryDirectory(), 'v1', readArchive)).rejects.toThrow(
    'invalid length of 0',
  );
});

test('extractTiles lets timers run before it finishes', async () => {
  const directory = createMemoryDirectory();
  const tiles = Object.fromEntries(
    Array.from({ length: 20 }, (_, y) => [`5/0/${y}`, Uint8Array.of(1)]),
  );
  const readArchive = createArchiveReader(tiles);
  // Each written file advances the clock by 5 ms.
  const nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => directory.files.size * 5);
  const fileCountAtTimer = new Promise((resolve) =>
    setTimeout(() => resolve(directory.files.size), 0),
  );

  await extractTiles(directory, 'v1', readArchive);
  nowSpy.mockRestore();

  expect(await fileCountAtTimer).toBeLessThan(10);
});
