import {z} from 'zod';
import type {MapTileLayer} from '../../../common/schemas/mapTiles';
import type {Position, TileCoordinate} from '../../../common/schemas/position';
import type {ColorScheme} from '../../themes/palette';

export interface FlyoverTile {
  layer: MapTileLayer;
  tile: TileCoordinate;
  dataBase64: string;
}

/** Detailed tiles around the track, and coarse tiles out to the horizon. Each list is a rectangle in row order. */
export interface FlyoverCoverage {
  detail: TileCoordinate[];
  horizon: TileCoordinate[];
}

export interface FlyoverScene {
  /** At equal distances along the track. */
  positions: Position[];
  distanceM: number;
  /** A kilometre or a mile, for the distance marks. */
  distanceUnitM: number;
  coverage: FlyoverCoverage;
  colorScheme: ColorScheme;
}

/** The app answers `started` with every tile, and then the scene. */
export type FlyoverAppMessage =
  | ({type: 'addTile'} & FlyoverTile)
  | {type: 'showScene'; scene: FlyoverScene; timeS: number}
  /** Seconds of the flyover for each second that passes; 0 pauses. */
  | {type: 'setRate'; rate: number}
  | {type: 'seek'; timeS: number};

export const flyoverPageMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.enum(['started', 'ready', 'failed', 'ended'])}),
  z.object({
    type: z.literal('progress'),
    timeS: z.number().nonnegative(),
    terrainElevationM: z.number().nullable(),
  }),
]);
export type FlyoverPageMessage = z.infer<typeof flyoverPageMessageSchema>;
