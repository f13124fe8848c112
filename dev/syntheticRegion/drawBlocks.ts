import maxBy from 'lodash/maxBy';
import times from 'lodash/times';
import type {Block} from './blocks';
import {findNearest, PARK_SITES, type District} from './districts';
import {TOWN_CENTER} from './landscape';
import {createName, PARK_NAMES} from './names';
import type {OsmDrawing} from './osmDrawing';
import {
  clipPolygon,
  containsPoint,
  getArea,
  getCenter,
  getLength,
  getPointAlong,
  insetPolygon,
  listEdges,
  locatePoint,
  type Polygon,
} from './plane';
import type {Random} from './random';

const STREET_SETBACK_M = 9;
const POCKET_PARK_RATIO = 0.055;
const DENSE_RADIUS_M = 850;
const TERRACE_LAYOUT = {widthM: 24, depthM: 17, gapM: 1, maxLevelCount: 6};
const HOUSE_LAYOUT = {widthM: 17, depthM: 12, gapM: 13, maxLevelCount: 3};

/** Lines each side of the block with buildings, keeping clear of the sides that are already built. */
function drawBuildings(
  drawing: OsmDrawing,
  block: Polygon,
  random: Random,
): void {
  const layout =
    getLength(getCenter(block), TOWN_CENTER) < DENSE_RADIUS_M * random(0.7, 1.5)
      ? TERRACE_LAYOUT
      : HOUSE_LAYOUT;
  const lot = insetPolygon(block, STREET_SETBACK_M - 0.1);
  let vacantLot = lot;
  for (const edge of listEdges(insetPolygon(block, STREET_SETBACK_M))) {
    const lengthM = getLength(...edge);
    for (let startM = 0; startM < lengthM;) {
      const endM = startM + layout.widthM * random(0.7, 1.3);
      const depthM = layout.depthM * random(0.75, 1);
      const outline = [
        [startM, 0],
        [endM, 0],
        [endM, depthM],
        [startM, depthM],
      ].map(([alongM, leftM]) => getPointAlong(edge, alongM / lengthM, leftM));
      if (
        vacantLot.length >= 3 &&
        outline.every(point => containsPoint(vacantLot, point))
      ) {
        drawing.addArea(outline, {
          building: 'yes',
          'building:levels': random(2, layout.maxLevelCount).toFixed(),
        });
      }
      startM = endM + layout.gapM * random(0.5, 1.5);
    }
    vacantLot = clipPolygon(vacantLot, edge, layout.depthM);
  }
}

function drawPark(
  drawing: OsmDrawing,
  park: District,
  name: string,
  blocks: Block[],
): void {
  drawing.addArea(insetPolygon(park.polygon, STREET_SETBACK_M), {
    leisure: 'park',
    name,
    wikipedia: `en:${name}`,
  });
  const parkBlocks = blocks
    .map(block => block.polygon)
    .filter(polygon => containsPoint(park.polygon, getCenter(polygon)));
  const pondBlock = maxBy(parkBlocks, getArea)!;
  const center = getCenter(pondBlock);
  const radiusM =
    0.6 *
    Math.min(
      ...listEdges(pondBlock).map(edge => locatePoint(edge, center).leftM),
    );
  const outline = times(24, index => {
    const angle = (2 * Math.PI * index) / 24;
    const distanceM =
      radiusM * (1 + 0.2 * Math.sin(2 * angle) + 0.1 * Math.cos(3 * angle));
    return {
      x: center.x + distanceM * Math.cos(angle),
      y: center.y + distanceM * Math.sin(angle),
    };
  });
  drawing.addArea(outline, {natural: 'water'});
}

export function drawBlocks(
  drawing: OsmDrawing,
  districts: District[],
  blocks: Block[],
  random: Random,
): void {
  for (const {landUse, polygon} of districts) {
    if (landUse !== 'farmland' && landUse !== 'park') {
      drawing.addArea(polygon, {
        landuse: landUse === 'wood' ? 'forest' : 'residential',
      });
    }
  }
  PARK_SITES.forEach((site, index) =>
    drawPark(drawing, findNearest(districts, site), PARK_NAMES[index], blocks),
  );
  blocks.forEach(({landUse, polygon}, blockIndex) => {
    if (landUse === 'farmland') {
      drawing.addArea(insetPolygon(polygon, 4), {
        landuse: random(0, 1) < 0.4 ? 'meadow' : 'farmland',
      });
    } else if (landUse === 'urban' && random(0, 1) < POCKET_PARK_RATIO) {
      drawing.addArea(insetPolygon(polygon, STREET_SETBACK_M), {
        leisure: 'park',
        name: createName(blockIndex, ['Green', 'Square', 'Field']),
      });
    } else if (landUse === 'urban' || landUse === 'village') {
      drawBuildings(drawing, polygon, random);
    }
  });
}
