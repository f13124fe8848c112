import type {RecapScript} from './recapScript';

/** `png` is the closing card, for a phone that cannot encode video. */
export type RecapFileFormat = 'mp4' | 'png';

/** From the app to the page. */
export type RecapCommand =
  | {type: 'load'; script: RecapScript; shouldPlay: boolean}
  | {type: 'play'}
  | {type: 'pause'}
  | {type: 'seek'; timeS: number}
  | {type: 'export'; exportId: number}
  | {type: 'cancelExport'};

/** `exportId` repeats the command's, so that the app can discard the events of a cancelled export. */
export type RecapExportEvent = {exportId: number} & (
  | {type: 'exportProgress'; ratio: number}
  | {type: 'exportChunk'; base64: string}
  | {type: 'exportFinished'; format: RecapFileFormat}
  | {type: 'exportFailed'}
);

/** From the page to the app. */
export type RecapEvent =
  | {type: 'ready'}
  | {type: 'playback'; timeS: number; isPlaying: boolean}
  | RecapExportEvent;
