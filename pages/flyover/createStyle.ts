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
  type VectorLayerName,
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

/**
 * Keeps a line's width on the ground constant, so that draped tiles match whichever zoom they were drawn at.
 * It must not depend on the feature: MapLibre stops scaling such a width one zoom above the tile's.
 */
function getGroundWidth(widthAtZoom14: number): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    6,
    widthAtZoom14 / 2 ** 8,
    18,
    widthAtZoom14 * 2 ** 4,
  ];
}

function createLandcoverLayer(
  source: VectorSourceName,
  {urban, farmland, grass, rock, wood, park}: FlyoverColors,
): LayerSpecification {
  return {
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
  };
}

function createWaterAndRoadLayers(
  source: VectorSourceName,
  colors: FlyoverColors,
): LayerSpecification[] {
  const createLineLayer = (
    sourceLayer: VectorLayerName,
    classes: string[],
    color: string,
    widthAtZoom14: number,
  ): LayerSpecification => ({
    id: `${source}-${classes[0]}`,
    source,
    'source-layer': sourceLayer,
    type: 'line',
    filter: ['in', CLASS, ['literal', classes]],
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {'line-color': color, 'line-width': getGroundWidth(widthAtZoom14)},
  });
  return [
    createLineLayer('waterway', ['stream'], colors.water, 0.8),
    createLineLayer('waterway', ['river'], colors.water, 3),
    {
      id: `${source}-water`,
      source,
      'source-layer': 'water',
      type: 'fill',
      paint: {'fill-color': colors.water},
    },
    createLineLayer('road', ['path', 'track'], colors.path, 0.7),
    createLineLayer('road', ['rail'], colors.rail, 1),
    createLineLayer('road', ['service', 'cycleway'], colors.street, 1),
    createLineLayer('road', ['street'], colors.street, 2.3),
    createLineLayer('road', ['major', 'motorway'], colors.majorRoad, 3.6),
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
            createLandcoverLayer('horizon', colors),
            ...createWaterAndRoadLayers('horizon', colors),
          ]
        : []),
      // Hides the horizon's coarse shapes where detailed ones follow.
      {
        id: 'detail-land',
        type: 'fill',
        source: 'detailExtent',
        paint: {'fill-antialias': false, 'fill-color': colors.land},
      },
      createLandcoverLayer('detail', colors),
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
      ...createWaterAndRoadLayers('detail', colors),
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
