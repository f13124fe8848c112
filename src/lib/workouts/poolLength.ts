import {formatInteger, type Quantity} from '../format/quantity';
import {LENGTH_UNITS} from '../format/units';

/** A length this close to a whole number of units was set in that unit. */
const UNIT_TOLERANCE = 0.01;

/** A pool keeps the unit that it was built in: 25 yd is never shown as 23 m. */
export function formatPoolLength(poolLengthM: number): Quantity {
  const unit = [LENGTH_UNITS.metric.pool, LENGTH_UNITS.imperial.pool].find(
    ({lengthM}) => {
      const unitCount = poolLengthM / lengthM;
      return Math.abs(unitCount - Math.round(unitCount)) < UNIT_TOLERANCE;
    },
  );
  return unit
    ? formatInteger(poolLengthM / unit.lengthM, unit.symbol)
    : [{value: poolLengthM.toFixed(1), unit: LENGTH_UNITS.metric.pool.symbol}];
}
