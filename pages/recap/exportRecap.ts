import {
  BufferTarget,
  canEncodeVideo,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';
import type {RecapFileFormat} from '../../src/lib/recap/protocol';
import type {RecapScript} from '../../src/lib/recap/recapScript';
import {
  createRecapTimeline,
  RECAP_FRAME_RATE,
  RECAP_HEIGHT,
  RECAP_WIDTH,
} from '../../src/lib/recap/recapTimeline';
import {createContext, type Context} from './canvas';
import {drawFrame} from './drawFrame';

/** H.264 is the one codec that every messaging app accepts. */
const ENCODING = {
  codec: 'avc',
  quality: new Quality({bitrate: 6_000_000}),
} as const;
const PROGRESS_INTERVAL_FRAME_COUNT = 5;

export interface RecapFile {
  format: RecapFileFormat;
  bytes: Uint8Array;
}

interface ExportOptions {
  signal: AbortSignal;
  onProgress: (ratio: number) => void;
}

async function encodeVideo(
  context: Context,
  script: RecapScript,
  {signal, onProgress}: ExportOptions,
): Promise<Uint8Array> {
  const {frameCount} = createRecapTimeline(script.panels.length);
  const output = new Output({
    format: new Mp4OutputFormat({fastStart: 'in-memory'}),
    target: new BufferTarget(),
  });
  const source = new CanvasSource(context.canvas, ENCODING);
  output.addVideoTrack(source, {frameRate: RECAP_FRAME_RATE});
  await output.start();
  try {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      signal.throwIfAborted();
      drawFrame(context, script, frameIndex / RECAP_FRAME_RATE);
      await source.add(frameIndex / RECAP_FRAME_RATE, 1 / RECAP_FRAME_RATE);
      if (frameIndex % PROGRESS_INTERVAL_FRAME_COUNT === 0) {
        onProgress(frameIndex / frameCount);
        // An encoder that keeps up never yields to the event loop, where a cancellation arrives.
        await new Promise(resolve => setTimeout(resolve));
      }
    }
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

async function encodeClosingCard(
  context: Context,
  script: RecapScript,
): Promise<Uint8Array> {
  drawFrame(
    context,
    script,
    createRecapTimeline(script.panels.length).durationS,
  );
  const blob = await new Promise<Blob | null>(resolve =>
    context.canvas.toBlob(resolve, 'image/png'),
  );
  if (blob === null) {
    throw new Error('canvas.toBlob returned null for image/png');
  }
  return new Uint8Array(await blob.arrayBuffer());
}

/** Encodes the video or, where the phone has no working H.264 encoder, the closing card. Rejects when aborted. */
export async function exportRecap(
  script: RecapScript,
  options: ExportOptions,
): Promise<RecapFile> {
  const context = createContext(RECAP_WIDTH, RECAP_HEIGHT);
  if (
    await canEncodeVideo(ENCODING.codec, {
      width: RECAP_WIDTH,
      height: RECAP_HEIGHT,
      quality: ENCODING.quality,
    })
  ) {
    try {
      return {
        format: 'mp4',
        bytes: await encodeVideo(context, script, options),
      };
    } catch {
      // Some encoders accept the configuration and then fail on a frame.
      options.signal.throwIfAborted();
    }
  }
  return {format: 'png', bytes: await encodeClosingCard(context, script)};
}
