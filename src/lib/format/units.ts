import type {UnitSystem} from '../../models/settings';

export const METERS_PER_KILOMETER = 1_000;
export const METERS_PER_MILE = 1_609.344;
export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_YARD = 0.9144;

export interface LengthUnit {
  symbol: string;
  lengthM: number;
}

/** `long` measures routes, `short` heights and nearby distances, `pool` swims. */
export type LengthUnits = Record<'long' | 'short' | 'pool', LengthUnit> & {
  speedSymbol: string;
};

export const LENGTH_UNITS: Record<UnitSystem, LengthUnits> = {
  metric: {
    long: {symbol: 'km', lengthM: METERS_PER_KILOMETER},
    short: {symbol: 'm', lengthM: 1},
    pool: {symbol: 'm', lengthM: 1},
    speedSymbol: 'km/h',
  },
  imperial: {
    long: {symbol: 'mi', lengthM: METERS_PER_MILE},
    short: {symbol: 'ft', lengthM: METERS_PER_FOOT},
    pool: {symbol: 'yd', lengthM: METERS_PER_YARD},
    speedSymbol: 'mph',
  },
};
