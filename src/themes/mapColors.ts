import {ROUTE_COLOR} from './dataColors';
import type {ColorScheme} from './palette';

export interface MapColors {
  land: string;
  park: string;
  water: string;
  building: string;
  road: string;
  majorRoad: string;
  path: string;
  label: string;
  /** The outline of a route. */
  casing: string;
  /** Translucent, so that repeated tracks add up. */
  heatmap: string;
  /** The heatmap behind planned loops. */
  faintHeatmap: string;
}

/** The base map is quiet, so that routes stand out. */
export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    land: '#EEF1F0',
    park: '#D9EBD6',
    water: '#B5DEF7',
    building: '#E3E6E6',
    road: '#FFFFFF',
    majorRoad: '#FFFFFF',
    path: '#FAFCF9',
    label: '#5D6470',
    casing: '#FFFFFF',
    heatmap: 'rgba(123, 77, 255, 0.32)',
    faintHeatmap: 'rgba(123, 77, 255, 0.11)',
  },
  dark: {
    land: '#1B1E24',
    park: '#1B2A24',
    water: '#12344A',
    building: '#23272E',
    road: '#363C45',
    majorRoad: '#48505B',
    path: '#333C3D',
    label: '#A6ADB8',
    casing: '#0E1116',
    heatmap: 'rgba(180, 140, 255, 0.34)',
    faintHeatmap: 'rgba(180, 140, 255, 0.12)',
  },
};

export const LOOP_COLORS = {
  familiar: ROUTE_COLOR,
  new: '#12B886',
  offRoad: '#E8772E',
  cycleway: '#E8772E',
  landmarks: '#E0479E',
};
/** For loops without a label, in order. */
export const PLAIN_LOOP_COLORS = [
  LOOP_COLORS.familiar,
  LOOP_COLORS.new,
  LOOP_COLORS.offRoad,
];
export const SURFACE_COLORS = {
  offRoad: LOOP_COLORS.offRoad,
  cycleway: '#12B886',
  paved: '#8A97A6',
};
export const POI_COLOR = LOOP_COLORS.landmarks;
export const DRINKING_WATER_COLOR = '#0AA5C2';
