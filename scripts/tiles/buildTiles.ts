// Usage: npm run build:tiles -- [--natural-earth DIRECTORY] [--output-directory DIRECTORY]
import { parseArgs } from 'node:util';

import { runScript } from '../lib/runScript';
import { buildMap, MAP_DIRECTORY, readImportedExtracts, readWorldImages } from './buildMap';
import { listWorldTiles } from './listTiles';
import { readNaturalEarth } from './readNaturalEarth';
import { renderTiles } from './renderTiles';
import { createWorldTileSource } from './tileSources';

runScript(async () => {
  const { values } = parseArgs({
    options: {
      'natural-earth': { type: 'string' },
      'output-directory': { type: 'string', default: MAP_DIRECTORY },
    },
  });
  const shapefileDirectory = values['natural-earth'];
  const worldImages =
    shapefileDirectory === undefined
      ? readWorldImages()
      : await renderTiles(
          listWorldTiles(),
          createWorldTileSource(await readNaturalEarth(shapefileDirectory)),
        );
  await buildMap(worldImages, readImportedExtracts(), values['output-directory']);
});
