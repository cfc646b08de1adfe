import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Feature } from 'geojson';
import { read as readShapefile } from 'shapefile';

import { createMapFeature, type MapFeature, type MapLayer } from './mapFeature';

export type NaturalEarthFeatures = Record<
  'land' | 'borders' | 'lakes' | 'rivers' | 'urbanAreas' | 'roads',
  MapFeature[]
>;

const MAJOR_ROAD_TYPES = ['Major Highway', 'Beltway'];

async function readFeatures(directory: string, name: string): Promise<Feature[]> {
  const fileName = `${name}.shp`;
  const relativePath = readdirSync(directory, { recursive: true, encoding: 'utf8' }).find(
    (filePath) => path.basename(filePath) === fileName,
  );
  if (relativePath === undefined) throw new Error(`${directory} contains no ${fileName}`);
  const { features } = await readShapefile(path.join(directory, relativePath));
  // A shapefile can hold records without a shape.
  return features.filter(({ geometry }) => Boolean(geometry));
}

function getRoadLayer({ properties }: Feature): MapLayer {
  return MAJOR_ROAD_TYPES.includes(String(properties?.type)) ? 'majorRoad' : 'minorRoad';
}

/** Reads Natural Earth's 1:10m shapefiles from `directory` or its subdirectories. */
export async function readNaturalEarth(directory: string): Promise<NaturalEarthFeatures> {
  async function readLayer(name: string, layer: MapLayer): Promise<MapFeature[]> {
    return (await readFeatures(directory, name)).map(({ geometry }) =>
      createMapFeature(layer, geometry),
    );
  }

  return {
    land: await readLayer('ne_10m_land', 'land'),
    borders: await readLayer('ne_10m_admin_0_boundary_lines_land', 'border'),
    lakes: await readLayer('ne_10m_lakes', 'lake'),
    rivers: await readLayer('ne_10m_rivers_lake_centerlines', 'river'),
    urbanAreas: await readLayer('ne_10m_urban_areas', 'urbanArea'),
    roads: (await readFeatures(directory, 'ne_10m_roads'))
      .filter(({ properties }) => !String(properties?.type).startsWith('Ferry'))
      .map((road) => createMapFeature(getRoadLayer(road), road.geometry)),
  };
}
