import range from 'lodash/range';
import {grantPremium} from '../../../test/grantPremium';
import {
  createExportRecords,
  openExportStore,
} from '../../../test/openExportStore';
import {visitWorkouts} from './exportContext';
import {exportHistory} from './exportThunks';

/** Makes the append at `failingIndex` of the next file reject. */
function failAppend(files, failingIndex) {
  const createFile =
    Object.getPrototypeOf(files).createTemporaryFile.bind(files);
  files.createTemporaryFile = async (...parameters) => {
    const file = await createFile(...parameters);
    let appendIndex = 0;
    return {
      ...file,
      append: chunk =>
        appendIndex++ === failingIndex
          ? Promise.reject(new Error('disk full'))
          : file.append(chunk),
    };
  };
}

test.each(['json', 'gpx', 'csv', 'fit'])(
  'a %s export that fails at any write shares nothing and leaves no file',
  async format => {
    const {store, files} = await openExportStore(createExportRecords([1, 2]));
    grantPremium(store);
    await store.dispatch(exportHistory(format));
    const writeCount = files.sharedFiles.pop().chunks.length;

    const results = [];
    for (const failingIndex of range(writeCount)) {
      failAppend(files, failingIndex);
      results.push(await store.dispatch(exportHistory(format)));
    }

    expect(new Set(results)).toEqual(new Set(['failed']));
    expect([...files.sharedFiles, ...files.temporaryFiles]).toEqual([]);
  },
);

test('a cancelled export shares nothing and leaves no file', async () => {
  const {store, files} = await openExportStore(createExportRecords([1, 2]));
  const controller = new AbortController();

  const result = await store.dispatch(
    exportHistory('json', {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  );

  expect(result).toBe('cancelled');
  expect([...files.sharedFiles, ...files.temporaryFiles]).toEqual([]);
});

test('a workout is loaded only after the one before it is written', async () => {
  const events = [];
  const history = {
    async getWorkoutDetail(id) {
      events.push(`load ${id}`);
      return {id};
    },
  };

  await visitWorkouts(
    {history, reportProgress: async () => undefined},
    [{id: 'a'}, {id: 'b'}],
    async ({id}) => {
      await new Promise(setImmediate);
      events.push(`write ${id}`);
    },
  );

  expect(events).toEqual(['load a', 'write a', 'load b', 'write b']);
});

test('no chunk of a five-year JSON export holds the samples of two workouts', async () => {
  const {store, files} = await openExportStore(
    createExportRecords(range(1, 1826, 365)),
  );
  grantPremium(store);

  await store.dispatch(exportHistory('json'));

  const trackCounts = files.sharedFiles[0].chunks.map(
    chunk => Buffer.from(chunk).toString().split('"track"').length - 1,
  );
  expect(trackCounts.filter(count => count > 0)).toEqual([1, 1, 1, 1, 1]);
});
