import {
  DocumentDirectoryPath,
  exists,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import attempt from 'lodash/attempt';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import {
  todaySnapshotSchema,
  type TodaySnapshot,
} from '../../lib/widgets/todaySnapshot';
import type {Clock} from '../../services/system';
import type {Widgets} from '../../services/widgets';
import {readClock} from '../../store/clock/clockSlice';
import {renderTodayWidget} from './renderTodayWidget';

/** The receiver classes in AndroidManifest.xml. They differ only in their initial size. */
const WIDGET_NAMES = [
  'SmallTodayWidget',
  'MediumTodayWidget',
  'LargeTodayWidget',
];
/** The backup rules do not include this file. */
const SNAPSHOT_PATH = `${DocumentDirectoryPath}/today-snapshot.json`;

async function readSnapshot(): Promise<TodaySnapshot | null> {
  if (!(await exists(SNAPSHOT_PATH))) {
    return null;
  }
  return (
    todaySnapshotSchema.safeParse(
      attempt(JSON.parse, await readFile(SNAPSHOT_PATH)),
    ).data ?? null
  );
}

export function createWidgets(clock: Clock): Widgets {
  registerWidgetTaskHandler(async ({widgetInfo, renderWidget}) =>
    renderWidget(
      renderTodayWidget(
        await readSnapshot(),
        readClock(clock).today,
        widgetInfo,
      ),
    ),
  );
  return {
    async setSnapshot(snapshot) {
      if (snapshot) {
        await writeFile(SNAPSHOT_PATH, JSON.stringify(snapshot));
      } else if (await exists(SNAPSHOT_PATH)) {
        await unlink(SNAPSHOT_PATH);
      }
      await Promise.all(
        WIDGET_NAMES.map(widgetName =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: size =>
              renderTodayWidget(snapshot, readClock(clock).today, size),
          }),
        ),
      );
    },
  };
}
