import {fromByteArray} from 'base64-js';
import type {RecapCommand, RecapEvent} from '../../src/lib/recap/protocol';
import type {RecapScript} from '../../src/lib/recap/recapScript';
import {RECAP_HEIGHT, RECAP_WIDTH} from '../../src/lib/recap/recapTimeline';
import {loadFonts} from '../shared/loadFonts';
import {openChannel} from '../shared/openChannel';
import {createContext} from './canvas';
import {exportRecap} from './exportRecap';
import {loadLogo} from './logo';
import {createPlayer, type Player} from './player';
import {COLORS} from './style';

/** The app decodes each chunk without yielding, so a chunk must take less than a frame or two. */
const CHUNK_SIZE_BYTES = 96 * 1024;

const context = createContext(RECAP_WIDTH, RECAP_HEIGHT);
const sendEvent = openChannel<RecapCommand, RecapEvent>(handleCommand);
let loaded: {script: RecapScript; player: Player} | null = null;
let exportController: AbortController | null = null;

async function runExport(script: RecapScript, exportId: number): Promise<void> {
  exportController?.abort();
  exportController = new AbortController();
  const {signal} = exportController;
  try {
    const {format, bytes} = await exportRecap(script, {
      signal,
      onProgress: ratio => sendEvent({type: 'exportProgress', exportId, ratio}),
    });
    for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
      sendEvent({
        type: 'exportChunk',
        exportId,
        base64: fromByteArray(
          bytes.subarray(offset, offset + CHUNK_SIZE_BYTES),
        ),
      });
    }
    sendEvent({type: 'exportFinished', exportId, format});
  } catch {
    if (!signal.aborted) {
      sendEvent({type: 'exportFailed', exportId});
    }
  }
}

function loadScript(script: RecapScript, shouldPlay: boolean): void {
  loaded?.player.pause();
  const player = createPlayer(context, script, (timeS, isPlaying) =>
    sendEvent({type: 'playback', timeS, isPlaying}),
  );
  loaded = {script, player};
  if (shouldPlay) {
    player.play();
  } else {
    player.seek(Infinity);
  }
}

function handleCommand(command: RecapCommand): void {
  switch (command.type) {
    case 'load':
      return loadScript(command.script, command.shouldPlay);
    case 'play':
      return loaded?.player.play();
    case 'pause':
      return loaded?.player.pause();
    case 'seek':
      return loaded?.player.seek(command.timeS);
    case 'export':
      if (loaded) {
        loaded.player.seek(Infinity);
        void runExport(loaded.script, command.exportId);
      }
      return;
    case 'cancelExport':
      return exportController?.abort();
  }
}

/** Playback draws at the screen's resolution, which is sharper and cheaper than scaling full frames down. */
function resizeCanvas(): void {
  context.canvas.width = Math.ceil(window.innerWidth * window.devicePixelRatio);
  context.canvas.height = Math.ceil(
    window.innerHeight * window.devicePixelRatio,
  );
  loaded?.player.redraw();
}

async function startPage(): Promise<void> {
  document.body.style.background = COLORS.night;
  Object.assign(context.canvas.style, {
    display: 'block',
    width: '100%',
    height: '100%',
  });
  document.body.append(context.canvas);
  window.addEventListener('resize', resizeCanvas);
  resizeCanvas();
  await Promise.all([loadFonts(), loadLogo()]);
  sendEvent({type: 'ready'});
}

void startPage();
