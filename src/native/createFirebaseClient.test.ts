import {initializeApp} from 'firebase/app';
import {httpsCallable} from 'firebase/functions';
import {FakeConnectivity} from '../../test/fakes/fakeSystem';
import {createDiagnosticRecord} from '../lib/diagnostics/createDiagnosticRecord';
import {createFirebaseClient} from './createFirebaseClient';

jest.mock('firebase/app', () => ({
  initializeApp: jest.fn(options => ({options})),
}));
jest.mock('firebase/functions', () => ({
  getFunctions: app => ({app}),
  httpsCallable: jest.fn(() => async () => ({data: null})),
}));

const record = createDiagnosticRecord(new Error(), 'test', {
  appVersion: '1',
  osName: 'ios',
  osVersion: '26',
});

beforeEach(() => jest.clearAllMocks());

test('calls the functions of the configured project', async () => {
  await createFirebaseClient('demo-wakemile', new FakeConnectivity()).invoke(
    'reportDiagnostics',
    record,
  );
  expect(httpsCallable).toHaveBeenCalledWith(
    {app: {options: {projectId: 'demo-wakemile'}}},
    'reportDiagnostics',
    expect.anything(),
  );
});

test.each([
  [undefined, true, 'unavailable'],
  ['', false, 'offline'],
])(
  'with the project id %p and online %p, a call fails as %s',
  async (projectId, isOnline, code) => {
    await expect(
      createFirebaseClient(projectId, new FakeConnectivity(isOnline)).invoke(
        'reportDiagnostics',
        record,
      ),
    ).rejects.toMatchObject({code});
    expect(initializeApp).not.toHaveBeenCalled();
  },
);
