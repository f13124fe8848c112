import type {OsmElement} from '../../functions/src/mapBuilder/osm/osmData';
import {divideDistricts} from './blocks';
import {BANK_OFFSET_M, createDistricts, HALF_WIDTH_M} from './districts';
import {drawBlocks} from './drawBlocks';
import {drawPois} from './drawPois';
import {RIVER_NAME} from './names';
import {OsmDrawing} from './osmDrawing';
import {createRectangle} from './plane';
import {createRandom} from './random';
import {listStreets} from './streets';

const SEED = 7;
const RIVER_HALF_WIDTH_M = 48;

/** The OpenStreetMap elements of a fictional town and its surroundings, 12 by 11 km. */
export function createSyntheticElements(): OsmElement[] {
  const random = createRandom(SEED);
  const districts = createDistricts(random);
  const {blocks, cuts} = divideDistricts(districts, random);
  const drawing = new OsmDrawing();
  const junctions = drawing.addStreets(listStreets(districts, cuts), random);
  drawing.addArea(
    createRectangle(-HALF_WIDTH_M, -BANK_OFFSET_M, HALF_WIDTH_M, BANK_OFFSET_M),
    {landuse: 'grass'},
  );
  drawing.addArea(
    createRectangle(
      -2 * HALF_WIDTH_M,
      -RIVER_HALF_WIDTH_M,
      2 * HALF_WIDTH_M,
      RIVER_HALF_WIDTH_M,
    ),
    {natural: 'water', name: RIVER_NAME},
  );
  drawBlocks(drawing, districts, blocks, random);
  drawPois(drawing, junctions);
  return drawing.listElements();
}
