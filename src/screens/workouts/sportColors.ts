import type {Sport} from '../../models/healthRecords';
import {ROUTE_COLOR} from '../../themes/dataColors';

export const SPORT_COLORS: Record<Sport, string> = {
  run: ROUTE_COLOR,
  walk: '#12A87B',
  ride: '#EE7219',
  swim: '#12A5BD',
  other: '#8672FF',
};
