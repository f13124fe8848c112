import {createPositions, createTestPath} from '../../../test/createTestRoute';
import {createTestServices} from '../../../test/createTestServices';
import {ApiError} from '../../api/apiError';
import {openAppStore} from '../openAppStore';
import {
  selectRouteDraft,
  selectRouteDraftDistanceM,
} from './routeDraftSelectors';
import {lastEditUndone, strokeAdded} from './routeDraftSlice';
import {
  addWaypoint,
  retryFailedSegments,
  saveRouteDraft,
  straightenFailedSegments,
} from './routeDraftThunks';

const WAYPOINTS = createPositions([0, 0], [300, 400], [600, 800]);

/** Follows a street grid, so a snapped segment is 700 m where the straight line is 500 m. */
const createGridPath = ({from, to}) =>
  createTestPath([from, {lat: from.lat, lon: to.lon}, to]);

let invoke;
let services;
let store;

const getSegmentTypes = () =>
  selectRouteDraft(store.getState()).segments.map(segment => segment.type);
const getDistanceM = () =>
  Math.round(selectRouteDraftDistanceM(store.getState()));
const tapAll = positions =>
  Promise.all(positions.map(position => store.dispatch(addWaypoint(position))));

/** Returns the functions that answer each request, in request order. */
function deferReplies() {
  const replies = [];
  invoke.mockImplementation(
    (_, request) =>
      new Promise(resolve =>
        replies.push(() => resolve(createGridPath(request))),
      ),
  );
  return replies;
}

beforeEach(async () => {
  invoke = jest.fn(async (_, request) => createGridPath(request));
  services = await createTestServices({functionsClient: {invoke}});
  store = await openAppStore(services);
});

test('a pending segment counts as a straight line', () => {
  deferReplies();
  void tapAll(WAYPOINTS);
  expect(getDistanceM()).toBe(1000);
});

test('quick taps keep their order when replies arrive reversed', async () => {
  const replies = deferReplies();
  const completion = tapAll(WAYPOINTS);
  replies.reverse().forEach(reply => reply());
  await completion;
  expect(getDistanceM()).toBe(1400);
});

test('a reply for an undone segment is dropped', async () => {
  const replies = deferReplies();
  const completion = tapAll(WAYPOINTS);
  store.dispatch(lastEditUndone());
  replies.forEach(reply => reply());
  await completion;
  expect(getSegmentTypes()).toEqual(['snapped']);
});

test('a repeated tap adds nothing', async () => {
  await tapAll([WAYPOINTS[0], WAYPOINTS[1], WAYPOINTS[1]]);
  expect(getSegmentTypes()).toEqual(['snapped']);
});

test('a stroke continues from the end of the line', async () => {
  await tapAll(WAYPOINTS.slice(0, 2));
  store.dispatch(strokeAdded(createPositions([300, 450], [400, 450])));
  expect(getDistanceM()).toBe(850);
});

test('a request holds only two positions and the sport', async () => {
  await tapAll(WAYPOINTS.slice(0, 2));
  expect(invoke.mock.calls).toEqual([
    ['snapSegment', {from: WAYPOINTS[0], to: WAYPOINTS[1], sport: 'run'}],
  ]);
});

describe('a failed snap', () => {
  beforeEach(async () => {
    invoke.mockRejectedValueOnce(new ApiError('offline', 'snapSegment'));
    await tapAll(WAYPOINTS);
  });

  test('keeps the later segments', () => {
    expect(getSegmentTypes()).toEqual(['failed', 'snapped']);
  });

  test('can be retried', async () => {
    await store.dispatch(retryFailedSegments());
    expect(getSegmentTypes()).toEqual(['snapped', 'snapped']);
  });

  test('can become a straight line', () => {
    store.dispatch(straightenFailedSegments());
    expect(getSegmentTypes()).toEqual(['straight', 'snapped']);
  });
});

describe('after a restart', () => {
  test('the draft is restored', async () => {
    await tapAll(WAYPOINTS);
    expect(selectRouteDraft((await openAppStore(services)).getState())).toEqual(
      selectRouteDraft(store.getState()),
    );
  });

  test('an unanswered segment is offered for retry', async () => {
    deferReplies();
    void tapAll(WAYPOINTS);
    store = await openAppStore(services);
    expect(getSegmentTypes()).toEqual(['failed', 'failed']);
  });
});

describe('saving', () => {
  beforeEach(async () => {
    await tapAll(WAYPOINTS);
    await store.dispatch(saveRouteDraft('First'));
  });

  test('clears the draft', () => {
    expect(selectRouteDraft(store.getState()).start).toBeNull();
  });

  test('a second route of a free user is refused and its draft kept', async () => {
    await tapAll(WAYPOINTS);
    const {result} = await store.dispatch(saveRouteDraft('Second'));
    expect([result, getDistanceM()]).toEqual(['drawnRouteLimitReached', 1400]);
  });
});
