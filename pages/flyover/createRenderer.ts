import type {FlyoverScene} from '../../src/lib/flyover/protocol';
import {
  getFlyoverDurationS,
  getTrackRatio,
} from '../../src/lib/flyover/timeline';
import {FLYOVER_COLORS} from './colors';
import {createMap, moveCamera, PIXEL_RATIO} from './createMap';
import {drawRoute} from './drawRoute';
import {createHeightField} from './heightField';
import {createLabels, drawLabels} from './labels';
import {planCameraPath} from './planCameraPath';
import {createProjector} from './projection';
import {
  getMetersPerUnit,
  getVectorAt,
  toGroundVector,
  type GroundSampler,
} from './space';
import type {TileStore} from './tileStore';

/** Hills look lower from the air than they feel on foot. */
const TERRAIN_EXAGGERATION = 1.2;

export interface Renderer {
  showTime(timeS: number, isPlaying: boolean): void;
  /** Under the runner; null without terrain data. */
  getTerrainElevationM(timeS: number): number | null;
}

function resetOverlay(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const [width, height] = [window.innerWidth, window.innerHeight].map(size =>
    Math.round(size * PIXEL_RATIO),
  );
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, {width, height});
  }
  const context = canvas.getContext('2d')!;
  context.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, 0, 0);
  context.clearRect(0, 0, window.innerWidth, window.innerHeight);
  return context;
}

/** Resolves when the tiles of the opening overview are drawn. */
export async function createRenderer(
  scene: FlyoverScene,
  tileStore: TileStore,
  onContextLost: () => void,
): Promise<Renderer> {
  const {positions, distanceM, coverage} = scene;
  const colors = FLYOVER_COLORS[scene.colorScheme];
  const detailTiles = tileStore.decodeTerrainTiles(coverage.detail);
  const heightField = createHeightField(
    detailTiles,
    tileStore.decodeTerrainTiles(coverage.horizon),
  );
  tileStore.registerProtocols(
    (x, y) => TERRAIN_EXAGGERATION * heightField(x, y),
  );
  const metersPerUnit = getMetersPerUnit(positions[0]);
  const sampleGround: GroundSampler = (x, y) =>
    (TERRAIN_EXAGGERATION * heightField(x, y)) / metersPerUnit;
  const route = positions.map(position =>
    toGroundVector(position, sampleGround),
  );
  const {eyes, targets} = planCameraPath({
    route,
    distanceM,
    metersPerUnit,
    sampleGround,
    aspectRatio: window.innerWidth / window.innerHeight,
  });

  const map = createMap(coverage, colors);
  map.on('webglcontextlost', onContextLost);
  await map.once('idle');
  const labels = createLabels(
    map.querySourceFeatures('detail', {sourceLayer: 'label'}),
    sampleGround,
  );

  let state = {
    eye: eyes[0],
    target: targets[0],
    trackRatio: 0,
    isPlaying: false,
  };
  moveCamera(map, state.eye, state.target, metersPerUnit);
  await map.once('idle');

  // A changing line layer would make MapLibre drape every terrain tile again in each frame.
  // The route is drawn on a canvas above the map instead, with the matrix of the same frame.
  const overlay = document.body.appendChild(document.createElement('canvas'));
  map.addLayer({
    id: 'overlay',
    type: 'custom',
    render(_gl, {defaultProjectionData}) {
      const view = {
        matrix: defaultProjectionData.mainMatrix,
        eye: state.eye,
        width: window.innerWidth,
        height: window.innerHeight,
      };
      const frame = {
        context: resetOverlay(overlay),
        project: createProjector(view, sampleGround, metersPerUnit),
        colors,
      };
      const routePoints = drawRoute(frame, route, scene, state.trackRatio);
      drawLabels(frame, labels, {...state, routePoints});
    },
  });

  return {
    showTime(timeS, isPlaying) {
      const ratio = timeS / getFlyoverDurationS(distanceM);
      state = {
        eye: getVectorAt(eyes, ratio),
        target: getVectorAt(targets, ratio),
        trackRatio: getTrackRatio(timeS, distanceM),
        isPlaying,
      };
      moveCamera(map, state.eye, state.target, metersPerUnit);
    },
    getTerrainElevationM(timeS) {
      const {x, y} = getVectorAt(route, getTrackRatio(timeS, distanceM));
      return detailTiles.length > 0 ? heightField(x, y) : null;
    },
  };
}
