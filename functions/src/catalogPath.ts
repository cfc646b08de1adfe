import path from 'node:path';

/**
 * The build copies the catalog to lib/. This file is directly in src/, so that the path is the same
 * from the bundle in lib/ and from the source, which tests and the seed run.
 */
export const CATALOG_PATH = path.join(__dirname, '../lib/catalog.inkdata');
