import type {Quantity} from '../format/quantity';

/** A route point without geographic coordinates, so that the page cannot disclose any. */
export interface RecapRoutePoint {
  /** Right of and below the route's centre, from -1 to 1. */
  x: number;
  y: number;
  /** Relative elevation, 0 to 1. */
  z: number;
  /** The ratio of the workout's distance covered at this point. */
  progress: number;
}

/** One spoke of the dial that replaces the route in a workout without GPS. */
export interface RecapDialSpoke {
  /** Relative heart rate, 0 to 1; null where it is unknown. */
  ratio: number | null;
  zoneIndex: number | null;
}

export type RecapFigure =
  | {type: 'route'; lines: RecapRoutePoint[][]}
  | {type: 'dial'; spokes: RecapDialSpoke[]; label: string};

export interface RecapStatistic {
  label: string;
  quantity: Quantity;
}

interface PanelHeading extends RecapStatistic {
  caption: string;
}

export interface SplitsPanel extends PanelHeading {
  type: 'splits';
  bars: {ratio: number; label: string}[];
  fastestIndex: number;
  /** The fastest split, as ratios of the workout's distance. */
  fastestRange: [number, number];
}

export interface ProfilePanel extends PanelHeading {
  type: 'elevation' | 'heartRate';
  /** Evenly spaced, 0 to 1; null breaks the line. */
  ratios: (number | null)[];
}

export interface EffortPanel extends PanelHeading {
  type: 'effort';
  zones: {label: string; duration: string; ratio: number}[];
}

export interface BestsPanel {
  type: 'bests';
  label: string;
  bests: RecapStatistic[];
}

export type RecapPanel = SplitsPanel | ProfilePanel | EffortPanel | BestsPanel;

/** Everything that the video shows. All text is formatted and is drawn on a canvas, never parsed as markup. */
export interface RecapScript {
  title: string;
  subtitle: string;
  appName: string;
  figure: RecapFigure;
  /** The running totals at evenly spaced steps of progress. */
  counterSteps: RecapStatistic[][];
  panels: RecapPanel[];
  /** For the closing card; the first is the largest. */
  statistics: RecapStatistic[];
  badge: string | null;
}
