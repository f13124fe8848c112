import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type {Sport} from '../../models/healthRecords';
import type {UnitSystem} from '../../models/settings';
import {MINUTE_MS} from '../time/durations';
import {
  formatInteger,
  formatStopwatch,
  MISSING_VALUE,
  type Quantity,
} from './quantity';
import {LENGTH_UNITS, type LengthUnits} from './units';

dayjs.extend(utc);

const SWIM_PACE_UNIT_COUNT = 100;
/** In short units: below 1,000 m or 1,000 ft a distance is given in them. */
const SHORT_DISTANCE_LIMIT = 1_000;

export interface FormatPreferences {
  unitSystem: UnitSystem;
  uses24HourClock: boolean;
}

/** Formats the values whose text depends on the user's units or clock. */
export interface Formatter {
  units: LengthUnits;
  /** Kilometres or miles. */
  formatDistance(distanceM: number, fractionDigits?: number): Quantity;
  /** Rounded metres or feet when near, otherwise kilometres or miles. */
  formatNearbyDistance(distanceM: number): Quantity;
  formatPoolDistance(distanceM: number): Quantity;
  formatElevation(elevationM: number | null): Quantity;
  /** Speed for a ride, time per 100 for a swim, otherwise time per kilometre or mile. */
  formatPace(speedMps: number, sport: Sport): Quantity;
  formatTime(timeMs: number, utcOffsetMin: number): string;
  /** For chart axes: 18:00, or 6 pm. */
  formatHour(timeMs: number, utcOffsetMin: number): string;
}

export function createFormatter({
  unitSystem,
  uses24HourClock,
}: FormatPreferences): Formatter {
  const units = LENGTH_UNITS[unitSystem];

  function formatDistance(
    distanceM: number,
    fractionDigits: number = 1,
  ): Quantity {
    return [
      {
        value: (distanceM / units.long.lengthM).toFixed(fractionDigits),
        unit: units.long.symbol,
      },
    ];
  }

  function formatWallClock(
    timeMs: number,
    utcOffsetMin: number,
    twelveHourPattern: string,
  ): string {
    return dayjs
      .utc(timeMs + utcOffsetMin * MINUTE_MS)
      .format(uses24HourClock ? 'HH:mm' : twelveHourPattern);
  }

  return {
    units,
    formatDistance,
    formatNearbyDistance(distanceM) {
      const roundedDistance =
        Math.round(distanceM / units.short.lengthM / 10) * 10;
      return roundedDistance < SHORT_DISTANCE_LIMIT
        ? formatInteger(roundedDistance, units.short.symbol)
        : formatDistance(distanceM);
    },
    formatPoolDistance: distanceM =>
      formatInteger(distanceM / units.pool.lengthM, units.pool.symbol),
    formatElevation: elevationM =>
      formatInteger(
        elevationM === null ? null : elevationM / units.short.lengthM,
        units.short.symbol,
      ),
    formatPace(speedMps, sport) {
      if (!Number.isFinite(speedMps) || speedMps <= 0) {
        return [{value: MISSING_VALUE}];
      }
      if (sport === 'ride') {
        return [
          {
            value: ((speedMps * 3600) / units.long.lengthM).toFixed(1),
            unit: units.speedSymbol,
          },
        ];
      }
      if (sport === 'swim') {
        return [
          {
            value: formatStopwatch(
              (SWIM_PACE_UNIT_COUNT * units.pool.lengthM) / speedMps,
            ),
            unit: `/${SWIM_PACE_UNIT_COUNT}\u00A0${units.pool.symbol}`,
          },
        ];
      }
      return [
        {
          value: formatStopwatch(units.long.lengthM / speedMps),
          unit: `/${units.long.symbol}`,
        },
      ];
    },
    formatTime: (timeMs, utcOffsetMin) =>
      formatWallClock(timeMs, utcOffsetMin, 'h:mm\u00A0a'),
    formatHour: (timeMs, utcOffsetMin) =>
      formatWallClock(timeMs, utcOffsetMin, 'h\u00A0a'),
  };
}
