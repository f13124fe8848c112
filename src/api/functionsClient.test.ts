import {initializeApp} from 'firebase/app';
import {getFunctions} from 'firebase/functions';
import {TEST_ORIGIN} from '../../test/createTestRoute';
import {FakeConnectivity} from '../../test/fakes/fakeSystem';
import {createFunctionsClient, REQUEST_TIMEOUT_MS} from './functionsClient';
import {searchPois} from './pois/searchPois';
import {generateLoops} from './routing/generateLoops';

const LOOP_REQUEST = {start: TEST_ORIGIN, sport: 'run', targetDistanceM: 5000};

const fetchMock = jest.spyOn(globalThis, 'fetch');
const functions = getFunctions(initializeApp({projectId: 'demo-test'}));
let connectivity;
let client;

function respondWith(body, status = 200) {
  fetchMock.mockImplementation(async () => Response.json(body, {status}));
}

function getSentData() {
  return JSON.parse(fetchMock.mock.calls[0][1].body).data;
}

beforeEach(() => {
  fetchMock.mockReset();
  respondWith({result: {candidates: [], pois: []}});
  connectivity = new FakeConnectivity();
  client = createFunctionsClient(functions, connectivity);
});

afterEach(() => jest.useRealTimers());

test('nothing is sent while offline', async () => {
  connectivity.setOnline(false);

  await expect(generateLoops(client, LOOP_REQUEST)).rejects.toMatchObject({
    code: 'offline',
  });
  expect(fetchMock).not.toHaveBeenCalled();
});

test('a connection lost during the request is reported as offline', async () => {
  fetchMock.mockImplementation(async () => {
    connectivity.setOnline(false);
    throw new TypeError('Network request failed');
  });

  await expect(generateLoops(client, LOOP_REQUEST)).rejects.toMatchObject({
    code: 'offline',
  });
});

test.each([
  ['OUT_OF_RANGE', 400, 'outOfRange'],
  ['NOT_FOUND', 404, 'notFound'],
  ['RESOURCE_EXHAUSTED', 429, 'unavailable'],
  ['INTERNAL', 500, 'unavailable'],
])('the status %s (%d) becomes %s', async (status, httpStatus, code) => {
  respondWith({error: {status, message: 'refused'}}, httpStatus);

  await expect(generateLoops(client, LOOP_REQUEST)).rejects.toMatchObject({
    code,
  });
});

test('a malformed result is unavailable', async () => {
  respondWith({result: {candidates: [{polyline: 1}]}});

  await expect(generateLoops(client, LOOP_REQUEST)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('no reply within 10 s is a timeout', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(() => new Promise(() => undefined));
  const failure = generateLoops(client, LOOP_REQUEST).catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({code: 'timeout'});
});

test('a request with a field outside its schema is not sent', async () => {
  await expect(
    generateLoops(client, {...LOOP_REQUEST, recovery: 72}),
  ).rejects.toMatchObject({code: 'invalidArgument'});
  expect(fetchMock).not.toHaveBeenCalled();
});

test('a loop request sends only the coordinates of a fix', async () => {
  await generateLoops(client, {
    ...LOOP_REQUEST,
    start: {...TEST_ORIGIN, speedMps: 3},
  });

  expect(getSentData()).toEqual(LOOP_REQUEST);
});

test('a search sends the position rounded to 0.05°', async () => {
  await searchPois(client, 'castle', {lat: 49.41234, lon: 8.69321});

  expect(getSentData()).toEqual({
    query: 'castle',
    biasPosition: {lat: 49.4, lon: 8.7},
  });
});
