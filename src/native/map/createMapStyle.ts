import type {MapStyleElement} from 'react-native-maps';
import type {MapColors} from '../../themes/mapColors';

const HIDDEN = [{visibility: 'off'}];

/** Google Maps style JSON. Google's own places are hidden: the app shows those of OpenStreetMap. */
export function createMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    {elementType: 'geometry', stylers: [{color: colors.land}]},
    {elementType: 'labels.icon', stylers: HIDDEN},
    {elementType: 'labels.text.fill', stylers: [{color: colors.label}]},
    {elementType: 'labels.text.stroke', stylers: [{color: colors.land}]},
    {
      featureType: 'administrative.country',
      elementType: 'geometry.stroke',
      stylers: [{color: colors.label}],
    },
    {featureType: 'administrative.land_parcel', stylers: HIDDEN},
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{color: colors.building}],
    },
    {
      featureType: 'landscape.natural.landcover',
      elementType: 'geometry',
      stylers: [{color: colors.park}],
    },
    {featureType: 'poi', elementType: 'labels', stylers: HIDDEN},
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{color: colors.park}],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{color: colors.road}],
    },
    {
      featureType: 'road.arterial',
      elementType: 'geometry',
      stylers: [{color: colors.majorRoad}],
    },
    {
      featureType: 'road.highway',
      elementType: 'geometry',
      stylers: [{color: colors.majorRoad}],
    },
    {featureType: 'transit', stylers: HIDDEN},
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{color: colors.water}],
    },
  ];
}
