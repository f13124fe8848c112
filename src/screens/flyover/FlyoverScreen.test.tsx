import {act, fireEvent, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {createScenarioHealthSource} from '../../../dev/health/scenarios';
import {
  createTestServices,
  TEST_NOW_MS,
} from '../../../test/createTestServices';
import {renderApp} from '../../../test/renderApp';
import {ApiError} from '../../api/apiError';
import {navigationRef} from '../../navigation/navigationRef';
import {syncHealth} from '../../store/health/syncHealth';
import {openAppStore} from '../../store/openAppStore';

const RECENT_RUN = 'workout-2';
const TREADMILL_RUN = 'workout-6';
const OLD_RUN = 'workout-9';

async function openFlyover(workoutId, errorCode?) {
  const appMessages: any[] = [];
  function FakePage({ref, onMessage}) {
    useImperativeHandle(ref, () => ({
      postMessage: message => appMessages.push(JSON.parse(message)),
    }));
    return <View testID="page" {...{onMessage}} />;
  }
  const invoke = jest.fn(async (name): Promise<any> =>
    errorCode
      ? Promise.reject(new ApiError(errorCode, name))
      : {dataBase64: 'AA=='},
  );
  const services = await createTestServices({
    functionsClient: {invoke},
    healthSource: createScenarioHealthSource({
      scenario: 'established',
      nowMs: TEST_NOW_MS,
      utcOffsetMin: 0,
      dayCount: 10,
    }),
  });
  services.components.WebView = FakePage;
  await (await openAppStore(services)).dispatch(syncHealth());
  await renderApp(services);
  await screen.findAllByRole('tab');
  act(() => navigationRef.navigate('Flyover', {workoutId}));
  return {appMessages, invoke};
}

async function sendPageMessages(...messages) {
  for (const message of messages) {
    fireEvent(
      await screen.findByTestId('page'),
      'message',
      JSON.stringify(message),
    );
  }
}

async function startFlyover() {
  const {appMessages} = await openFlyover(RECENT_RUN);
  await sendPageMessages({type: 'started'}, {type: 'ready'});
  return appMessages;
}

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

test.each([
  ['Needs connection', RECENT_RUN, 'offline'],
  ['No map data here', RECENT_RUN, 'outOfRange'],
  ['No route to fly over', TREADMILL_RUN, undefined],
])('shows "%s"', async (title, workoutId, errorCode) => {
  await openFlyover(workoutId, errorCode);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('an older run is locked for a free user, and requests nothing', async () => {
  const {invoke} = await openFlyover(OLD_RUN);
  await screen.findByText('Older flyovers');
  expect(invoke).not.toHaveBeenCalled();
});

test('sends the tiles, then the scene, and then plays', async () => {
  const appMessages = await startFlyover();
  expect([...new Set(appMessages.map(({type}) => type))]).toEqual([
    'addTile',
    'showScene',
    'setRate',
  ]);
});

test.each([
  ['Pause', 0],
  ['Playback speed, 1×', 2],
])('"%s" sets the rate to %d', async (name, rate) => {
  const appMessages = await startFlyover();
  pressButton(name);
  expect(appMessages.at(-1)).toEqual({type: 'setRate', rate});
});

test('scrubbing holds the flight, seeks and resumes', async () => {
  const appMessages = await startFlyover();
  const slider = screen.getByLabelText('Position along the route');
  fireEvent(slider, 'slidingStart', 0);
  fireEvent(slider, 'slidingComplete', 12);
  expect(appMessages.slice(-3)).toEqual([
    {type: 'setRate', rate: 0},
    {type: 'seek', timeS: 12},
    {type: 'setRate', rate: 1},
  ]);
});

test('the page receives no text about the workout that it could take for markup', async () => {
  const {scene} = (await startFlyover()).find(({type}) => type === 'showScene');
  const texts: string[] = [];
  JSON.stringify(scene, (_, value) =>
    typeof value === 'string' ? texts.push(value) : value,
  );
  expect(texts).toEqual(['light']);
});

test('plays again from the start', async () => {
  const appMessages = await startFlyover();
  await sendPageMessages(
    {type: 'progress', timeS: 999, terrainElevationM: null},
    {type: 'ended'},
  );
  pressButton('Play again');
  expect(appMessages.slice(-2)).toEqual([
    {type: 'seek', timeS: 0},
    {type: 'setRate', rate: 1},
  ]);
});

test('a restarted page resumes at the same moment', async () => {
  const appMessages = await startFlyover();
  await sendPageMessages(
    {type: 'progress', timeS: 12, terrainElevationM: null},
    {type: 'started'},
  );
  expect(appMessages.at(-1)).toMatchObject({type: 'showScene', timeS: 12});
});

test('says so when the page cannot draw', async () => {
  await openFlyover(RECENT_RUN);
  await sendPageMessages({type: 'started'}, {type: 'failed'});
  expect(screen.getByText('The 3D view didn’t start')).toBeOnTheScreen();
});
