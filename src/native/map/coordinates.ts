import type {Camera, LatLng} from 'react-native-maps';
import type {Position} from '../../../common/schemas/position';
import type {MapCamera} from '../../services/mapView';

export function toLatLng({lat, lon}: Position): LatLng {
  return {latitude: lat, longitude: lon};
}

export function toPosition({latitude, longitude}: LatLng): Position {
  return {lat: latitude, lon: longitude};
}

/** The library serialises a camera as JSON, so the map keeps the fields that are undefined here. */
export function toNativeCamera({
  center,
  zoom,
  headingDeg,
}: Partial<MapCamera>): Partial<Camera> {
  return {center: center && toLatLng(center), zoom, heading: headingDeg};
}
