import {act, render, screen, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import GoogleMapView, {Marker, Polyline} from 'react-native-maps';
import {MAP_COLORS} from '../../themes/mapColors';
import {NativeMapView} from './NativeMapView';

jest.mock('react-native-maps', () => {
  const {Component} = require('react');
  class MockMapView extends Component {
    fitToCoordinates = jest.fn();
    animateCamera = jest.fn();
    setCamera = jest.fn();
    coordinateForPoint = jest.fn(async () => ({latitude: 1, longitude: 2}));
    getCamera = jest.fn(async () => ({
      center: {latitude: 49, longitude: 8},
      zoom: 13,
      heading: 20,
      pitch: 0,
    }));
    render = () => this.props.children;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: ({children}) => children,
    Polyline: () => null,
    PROVIDER_GOOGLE: 'google',
  };
});

const POSITION = {lat: 49, lon: 8};
const COORDINATE = {latitude: 49, longitude: 8};
const PADDING = {top: 100, right: 0, bottom: 400, left: 0};

function renderMap(props = {}) {
  const ref = createRef();
  render(
    <NativeMapView
      ref={ref}
      colorScheme="light"
      initialCamera={{center: POSITION, zoom: 14}}
      padding={PADDING}
      polylines={[]}
      markers={[]}
      {...props}
    />,
  );
  return {handle: ref.current, map: screen.UNSAFE_getByType(GoogleMapView)};
}

test.each(['light', 'dark'])(
  'the %s map is Google’s, in the app’s style',
  colorScheme => {
    const {props} = renderMap({colorScheme}).map;

    expect(props.provider).toBe('google');
    expect(props.customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{color: MAP_COLORS[colorScheme].water}],
    });
  },
);

test('padding is applied only once the map is ready', () => {
  const {map} = renderMap();
  expect(map.props.mapPadding).toBeUndefined();

  act(() => map.props.onMapReady());
  expect(map.props.mapPadding).toEqual(PADDING);
});

test('fitBounds fits the two corners', () => {
  const {handle, map} = renderMap();
  handle.fitBounds({west: 8, south: 49, east: 9, north: 50});

  expect(map.instance.fitToCoordinates.mock.calls[0][0]).toEqual([
    COORDINATE,
    {latitude: 50, longitude: 9},
  ]);
});

test('moveCamera animates unless told not to, and passes only the given fields', () => {
  const {handle, map} = renderMap();
  handle.moveCamera({center: POSITION, headingDeg: 90});
  handle.moveCamera({zoom: 12}, {isAnimated: false});

  expect(map.instance.animateCamera.mock.calls).toEqual([
    [{center: COORDINATE, heading: 90}],
  ]);
  expect(map.instance.setCamera.mock.calls).toEqual([[{zoom: 12}]]);
});

test('a point of the view converts to a position', async () => {
  expect(await renderMap().handle.getPositionAtPoint({x: 10, y: 20})).toEqual({
    lat: 1,
    lon: 2,
  });
});

test('only a gesture counts as a pan', () => {
  const onUserPan = jest.fn();
  const {map} = renderMap({onUserPan});
  map.props.onRegionChangeStart({}, {isGesture: false});
  map.props.onRegionChangeStart({}, {isGesture: true});

  expect(onUserPan).toHaveBeenCalledTimes(1);
});

test('a press on a marker is not a press on the map', () => {
  const onPress = jest.fn();
  const {map} = renderMap({onPress});
  map.props.onPress({
    nativeEvent: {
      action: 'marker-press',
      coordinate: {latitude: 0, longitude: 0},
    },
  });
  map.props.onPress({nativeEvent: {coordinate: COORDINATE}});

  expect(onPress.mock.calls).toEqual([[POSITION]]);
});

test('an idle map reports its camera and bounds', async () => {
  const onCameraIdle = jest.fn();
  await renderMap({onCameraIdle}).map.props.onRegionChangeComplete({
    ...COORDINATE,
    latitudeDelta: 2,
    longitudeDelta: 4,
  });

  expect(onCameraIdle).toHaveBeenCalledWith(
    {center: POSITION, zoom: 13, headingDeg: 20},
    {west: 6, south: 48, east: 10, north: 50},
  );
});

test('later polylines are drawn on top', () => {
  renderMap({
    polylines: ['casing', 'line'].map(id => ({
      id,
      positions: [POSITION],
      color: 'blue',
      width: 4,
    })),
  });

  expect(
    screen
      .UNSAFE_getAllByType(Polyline)
      .map(({props}) => [props.zIndex, props.coordinates]),
  ).toEqual([
    [0, [COORDINATE]],
    [1, [COORDINATE]],
  ]);
});

test('a marker stops being redrawn once its content is drawn', async () => {
  renderMap({
    markers: [{id: 'a', position: POSITION, content: <Text>1</Text>}],
  });
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false),
  );
});
