import type {
  ExpressionSpecification,
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import {getTileBounds} from '../../common/geometry/tiles';
import {
  MAX_ZOOM_BY_LAYER,
  TERRAIN_TILE_SIZE,
} from '../../common/schemas/mapTiles';
import type {TileCoordinate} from '../../common/schemas/position';
import type {FlyoverCoverage} from '../../src/lib/flyover/protocol';
import type {FlyoverColors} from './colors';
import {getTileUrlTemplate} from './tileStore';

type VectorSourceName = keyof FlyoverCoverage;

const CLASS: ExpressionSpecification = ['get', 'class'];

export function getExtent(
  tiles: TileCoordinate[],
): [west: number, south: number, east: number, north: number] {
  const {west, north} = getTileBounds(tiles[0]);
  const {east, south} = getTileBounds(tiles[tiles.length - 1]);
  return [west, south, east, north];
}

function createVectorSource(tiles: TileCoordinate[]): SourceSpecification {
  return {
    type: 'vector',
    tiles: [getTileUrlTemplate('vector')],
    minzoom: tiles[0].zoom,
    maxzoom: tiles[0].zoom,
    bounds: getExtent(tiles),
  };
}

function createExtentSource(tiles: TileCoordinate[]): SourceSpecification {
  const [west, south, east, north] = getExtent(tiles);
  return {
    type: 'geojson',
    maxzoom: tiles[0].zoom,
    data: {
      type: 'Polygon',
      coordinates: [
        [
          [west, south],
          [east, south],
          [east, north],
          [west, north],
          [west, south],
        ],
      ],
    },
  };
}

/** Keeps a line's width on the ground constant, so that draped tiles match whichever zoom they were drawn at. */
function getGroundWidth(
  widthAtZoom14: ExpressionSpecification,
): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    6,
    ['/', widthAtZoom14, 2 ** 8],
    18,
    ['*', widthAtZoom14, 2 ** 4],
  ];
}

function createGroundLayers(
  source: VectorSourceName,
  colors: FlyoverColors,
): LayerSpecification[] {
  const {urban, farmland, grass, rock, wood, park} = colors;
  return [
    {
      id: `${source}-landcover`,
      source,
      'source-layer': 'landcover',
      type: 'fill',
      paint: {
        'fill-antialias': false,
        'fill-color': [
          'match',
          CLASS,
          'urban',
          urban,
          'farmland',
          farmland,
          'grass',
          grass,
          'rock',
          rock,
          'wood',
          wood,
          park,
        ],
      },
    },
  ];
}

function createLineLayers(
  source: VectorSourceName,
  colors: FlyoverColors,
): LayerSpecification[] {
  const layout = {'line-cap': 'round', 'line-join': 'round'} as const;
  return [
    {
      id: `${source}-waterway`,
      source,
      'source-layer': 'waterway',
      type: 'line',
      layout,
      paint: {
        'line-color': colors.water,
        'line-width': getGroundWidth(['match', CLASS, 'river', 3.5, 1]),
      },
    },
    {
      id: `${source}-water`,
      source,
      'source-layer': 'water',
      type: 'fill',
      paint: {'fill-color': colors.water},
    },
    {
      id: `${source}-road`,
      source,
      'source-layer': 'road',
      type: 'line',
      layout,
      paint: {
        'line-color': [
          'match',
          CLASS,
          ['motorway', 'major'],
          colors.majorRoad,
          ['street', 'service', 'cycleway'],
          colors.street,
          'rail',
          colors.rail,
          colors.path,
        ],
        'line-width': getGroundWidth([
          'match',
          CLASS,
          'motorway',
          4.5,
          'major',
          3.6,
          'street',
          2.6,
          'path',
          0.6,
          1,
        ]),
      },
    },
  ];
}

export function createStyle(
  coverage: FlyoverCoverage,
  colors: FlyoverColors,
): StyleSpecification {
  const hasHorizon = coverage.horizon.length > 0;
  const elevationSource: SourceSpecification = {
    type: 'raster-dem',
    tiles: [getTileUrlTemplate('terrain')],
    encoding: 'terrarium',
    tileSize: TERRAIN_TILE_SIZE,
    maxzoom: MAX_ZOOM_BY_LAYER.terrain,
  };
  return {
    version: 8,
    sources: {
      // MapLibre advises against sharing one source between terrain and hill shading.
      terrain: elevationSource,
      shading: elevationSource,
      detail: createVectorSource(coverage.detail),
      detailExtent: createExtentSource(coverage.detail),
      ...(hasHorizon && {horizon: createVectorSource(coverage.horizon)}),
    },
    terrain: {source: 'terrain'},
    sky: {
      'sky-color': colors.sky,
      'horizon-color': colors.horizon,
      'fog-color': colors.haze,
      'sky-horizon-blend': 0.7,
      'horizon-fog-blend': 0.8,
      'fog-ground-blend': 0.25,
      'atmosphere-blend': 0,
    },
    light: {anchor: 'map', position: [1.5, 300, 50], intensity: 0.3},
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: {'background-color': colors.land},
      },
      ...(hasHorizon
        ? [
            ...createGroundLayers('horizon', colors),
            ...createLineLayers('horizon', colors),
          ]
        : []),
      // Hides the horizon's coarse shapes where detailed ones follow.
      {
        id: 'detail-land',
        type: 'fill',
        source: 'detailExtent',
        paint: {'fill-antialias': false, 'fill-color': colors.land},
      },
      ...createGroundLayers('detail', colors),
      {
        id: 'shading',
        type: 'hillshade',
        source: 'shading',
        paint: {
          'hillshade-illumination-anchor': 'map',
          'hillshade-illumination-direction': 300,
          'hillshade-exaggeration': 0.45,
          'hillshade-shadow-color': colors.shadow,
          'hillshade-highlight-color': colors.highlight,
          'hillshade-accent-color': 'transparent',
        },
      },
      ...createLineLayers('detail', colors),
      {
        id: 'buildings',
        type: 'fill-extrusion',
        source: 'detail',
        'source-layer': 'building',
        paint: {
          'fill-extrusion-color': colors.building,
          'fill-extrusion-height': ['get', 'heightM'],
        },
      },
    ],
  };
}
