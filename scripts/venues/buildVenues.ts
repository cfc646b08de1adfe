// Usage: npm run build:venues -- [--output-directory DIRECTORY] [more.csv …]
import path from 'node:path';
import { parseArgs } from 'node:util';

import { serializeTowns, serializeVenues } from '@inkgrove/domain';

import { listExtraDataFiles } from '../lib/listExtraDataFiles';
import { runScript } from '../lib/runScript';
import { writeFileAtomically } from '../lib/writeFileAtomically';
import { createTownGrid } from '../towns/createTownGrid';
import { readTownList } from '../towns/townList';
import { createVenues } from './createVenues';
import { listMissingDistricts } from './listMissingDistricts';
import { readAdditionalVenueRows, readBaseVenueRows } from './readVenueList';

const DEFAULT_OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/generated');

runScript(() => {
  const { values, positionals } = parseArgs({
    options: { 'output-directory': { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY } },
    allowPositionals: true,
  });
  const outputDirectory = values['output-directory'];
  const baseRows = readBaseVenueRows();
  const additionalRows = [...listExtraDataFiles('venues'), ...positionals].flatMap(
    readAdditionalVenueRows,
  );
  const listedTowns = readTownList();
  const towns = [...listedTowns, ...listMissingDistricts(baseRows, createTownGrid(listedTowns))];
  const venues = createVenues([...baseRows, ...additionalRows], createTownGrid(towns));

  writeFileAtomically(path.join(outputDirectory, 'venues.inkdata'), serializeVenues(venues));
  writeFileAtomically(path.join(outputDirectory, 'towns.inkdata'), serializeTowns(towns));
  console.log(
    `Wrote ${venues.length} venues and ${towns.length} towns to ${path.relative('.', outputDirectory)}`,
  );
});
