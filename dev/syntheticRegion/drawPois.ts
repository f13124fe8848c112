import {
  BANK_OFFSET_M,
  findNearest,
  PARK_SITES,
  VILLAGE_SITES,
} from './districts';
import {HILLS, TOWN_CENTER} from './landscape';
import {
  AMENITY_TAGS,
  LANDMARK_TAGS,
  SUBURB_NAMES,
  TOWN_NAME,
  VIEWPOINT_NAMES,
  VILLAGE_NAMES,
} from './names';
import type {OsmDrawing} from './osmDrawing';
import type {Point} from './plane';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const FOUNTAIN_COUNT = 18;
const RIVER_VIEWPOINT_SITE: Point = {x: -350, y: BANK_OFFSET_M};

/** Points of a sunflower spiral around the centre, which are evenly spread but follow no visible pattern. */
function getSpiralPoint(
  index: number,
  spacingM: number,
  startAngle: number,
): Point {
  const radiusM = spacingM * Math.sqrt(index + 0.3);
  const angle = startAngle + index * GOLDEN_ANGLE;
  return {
    x: TOWN_CENTER.x + radiusM * Math.cos(angle),
    y: TOWN_CENTER.y + radiusM * Math.sin(angle),
  };
}

export function drawPois(drawing: OsmDrawing, junctions: Point[]): void {
  function getRoadsidePoint(site: Point): Point {
    const {x, y} = findNearest(junctions, site);
    return {x: x + 8, y: y + 8};
  }

  drawing.addNode(TOWN_CENTER, {place: 'town', name: TOWN_NAME});
  SUBURB_NAMES.forEach((name, index) =>
    drawing.addNode(getSpiralPoint(index, 720, 2.6), {place: 'suburb', name}),
  );
  VILLAGE_SITES.forEach((site, index) =>
    drawing.addNode(site, {place: 'village', name: VILLAGE_NAMES[index]}),
  );
  LANDMARK_TAGS.forEach((tags, index) =>
    drawing.addNode(getRoadsidePoint(getSpiralPoint(index, 430, 0)), {
      ...tags,
      wikipedia: `en:${tags.name}`,
    }),
  );
  AMENITY_TAGS.forEach((tags, index) =>
    drawing.addNode(getRoadsidePoint(getSpiralPoint(index, 380, 1)), tags),
  );
  HILLS.forEach((hill, index) => {
    drawing.addNode(hill, {natural: 'peak', name: hill.name});
    drawing.addNode(getRoadsidePoint(hill), {
      tourism: 'viewpoint',
      name: VIEWPOINT_NAMES[index],
    });
  });
  drawing.addNode(getRoadsidePoint(RIVER_VIEWPOINT_SITE), {
    tourism: 'viewpoint',
    name: 'Ferry Steps',
  });
  const fountainSites = [
    ...PARK_SITES,
    ...Array.from({length: FOUNTAIN_COUNT}, (_, index) =>
      getSpiralPoint(index, 560, 4),
    ),
  ];
  fountainSites.forEach(site =>
    drawing.addNode(getRoadsidePoint(site), {amenity: 'drinking_water'}),
  );
}
