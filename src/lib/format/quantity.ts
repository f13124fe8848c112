export interface QuantityPart {
  value: string;
  unit?: string;
}

/** A formatted number, split so that its units can be styled: 7 h 21 min has two parts. */
export type Quantity = QuantityPart[];

export const MISSING_VALUE = '—';

/** Joins with non-breaking spaces, so that a quantity stays on one line. */
export function toText(quantity: Quantity): string {
  return quantity
    .map(({value, unit}) => (unit ? `${value}\u00A0${unit}` : value))
    .join('\u00A0');
}

export function formatInteger(value: number | null, unit?: string): Quantity {
  return value === null
    ? [{value: MISSING_VALUE}]
    : [{value: String(Math.round(value)).replace('-', '−'), unit}];
}

/** 441 is 7 h 21 min. */
export function formatMinutes(durationMin: number): Quantity {
  const totalMin = Math.round(Math.abs(durationMin));
  const sign = durationMin < 0 && totalMin > 0 ? '−' : '';
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) {
    return [{value: `${sign}${minutes}`, unit: 'min'}];
  }
  const hourPart = {value: `${sign}${hours}`, unit: 'h'};
  return minutes === 0
    ? [hourPart]
    : [hourPart, {value: String(minutes), unit: 'min'}];
}

/** 1912 is 31:52, and 3725 is 1:02:05. */
export function formatStopwatch(durationS: number): string {
  const totalS = Math.round(durationS);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = String(totalS % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
