import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import {setWidgetSnapshot} from '../../../modules/widget-snapshot';
import {FakeClock} from '../../../test/fakes/fakeSystem';
import snapshot from '../../../test/native/fixtures/learningSnapshot.json';
import {readXml} from '../../../test/native/projectFiles';
import {createWidgets as createAndroidWidgets} from './createWidgets.android';
import {createWidgets as createIosWidgets} from './createWidgets.ios';

const mockFiles = new Map();

jest.mock('../../../modules/widget-snapshot', () => ({
  setWidgetSnapshot: jest.fn(),
}));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  exists: async path => mockFiles.has(path),
  readFile: async path => mockFiles.get(path),
  writeFile: async (path, text) => mockFiles.set(path, text),
  unlink: async path => mockFiles.delete(path),
}));

describe('Android', () => {
  let clock;

  async function getRedrawnTitle() {
    const renderWidget = jest.fn();
    await jest
      .mocked(registerWidgetTaskHandler)
      .mock.lastCall[0]({widgetInfo: {width: 150, height: 150}, renderWidget});
    return renderWidget.mock.lastCall[0].light.props.content.title;
  }

  beforeEach(async () => {
    jest.clearAllMocks();
    clock = new FakeClock(Date.parse('2027-01-12T22:59Z'), 60);
    await createAndroidWidgets(clock).setSnapshot(snapshot);
  });

  test('updates each receiver of the manifest', () => {
    const receiverNames = [
      ...readXml(
        'android/app/src/main/AndroidManifest.xml',
      ).getElementsByTagName('receiver'),
    ].map(receiver => receiver.getAttribute('android:name'));

    expect(
      jest
        .mocked(requestWidgetUpdate)
        .mock.calls.map(([{widgetName}]) => `.widgets.${widgetName}`),
    ).toEqual(receiverNames.filter(name => name.startsWith('.widgets.')));
  });

  test('a redraw uses the stored snapshot until local midnight', async () => {
    expect(await getRedrawnTitle()).toBe('Learning');

    clock.nowMs += 60_000;
    expect(await getRedrawnTitle()).toBe('No call yet');
  });

  test('a truncated file counts as no snapshot', async () => {
    mockFiles.set('/files/today-snapshot.json', '{"version":1,');

    expect(await getRedrawnTitle()).toBe('Get started');
  });

  test('a null snapshot deletes the file', async () => {
    await createAndroidWidgets(clock).setSnapshot(null);

    expect(mockFiles.size).toBe(0);
  });
});

test.each([
  ['JSON', snapshot, JSON.stringify(snapshot)],
  ['null', null, null],
])('iOS hands %s to the native module', async (_, value, expected) => {
  await createIosWidgets().setSnapshot(value);

  expect(setWidgetSnapshot).toHaveBeenLastCalledWith(expected);
});
