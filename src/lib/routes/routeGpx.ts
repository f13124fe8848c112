import {decodePathPoints} from '../../../common/geometry/decodePathPoints';
import type {Route} from '../../models/route';
import type {GpxOutputTrack} from '../gpx/writeGpx';

const MAX_FILE_STEM_LENGTH = 50;
/** Everything but letters and digits, which covers path separators and reserved characters. */
const FILE_NAME_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;

export function createGpxTrack(route: Route): GpxOutputTrack {
  return {name: route.name, points: decodePathPoints(route)};
}

export function getGpxFileName(routeName: string): string {
  const words = routeName
    .slice(0, MAX_FILE_STEM_LENGTH)
    .split(FILE_NAME_SEPARATORS)
    .filter(Boolean);
  return `${words.join('-') || 'route'}.gpx`;
}
