import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {usePageChannel} from '../../hooks/usePageChannel';
import {
  flyoverPageMessageSchema,
  type FlyoverAppMessage,
  type FlyoverScene,
  type FlyoverTile,
} from '../../lib/flyover/protocol';
import {getFlyoverDurationS} from '../../lib/flyover/timeline';
import type {WebViewProps} from '../../services/components';

const PLAYBACK_SPEEDS = [1, 2, 4, 0.5];
/** A page whose script does not run, or whose first view never settles, sends no `failed` message. */
export const PAGE_LOAD_TIMEOUT_MS = 45_000;

export interface FlyoverPlayback {
  webViewProps: Pick<WebViewProps, 'ref' | 'onMessage' | 'isScriptEnabled'>;
  status: 'loading' | 'ready' | 'failed';
  timeS: number;
  durationS: number;
  terrainElevationM: number | null;
  isPlaying: boolean;
  speed: number;
  togglePlaying(): void;
  cycleSpeed(): void;
  seek(timeS: number): void;
  /** Pauses playback while the slider is dragged. */
  setIsScrubbing(isScrubbing: boolean): void;
}

export function useFlyoverPlayback(
  scene: FlyoverScene,
  tiles: FlyoverTile[],
): FlyoverPlayback {
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<FlyoverPlayback['status']>('loading');
  const [progress, setProgress] = useState({
    timeS: 0,
    terrainElevationM: null as number | null,
  });
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [speedIndex, setSpeedIndex] = useState(0);
  const speed = PLAYBACK_SPEEDS[speedIndex];
  const durationS = getFlyoverDurationS(scene.distanceM);

  const {webViewProps, sendMessage} = usePageChannel<
    FlyoverAppMessage,
    unknown
  >(data => {
    const message = flyoverPageMessageSchema.safeParse(data).data;
    switch (message?.type) {
      // Also arrives when the system has restarted the page, which then resumes at the same moment.
      case 'started':
        setStatus('loading');
        tiles.forEach(tile => sendMessage({type: 'addTile', ...tile}));
        sendMessage({type: 'showScene', scene, timeS: progress.timeS});
        break;
      case 'ready':
      case 'failed':
        setStatus(message.type);
        break;
      case 'progress':
        setProgress(message);
        break;
      case 'ended':
        setIsPlaying(false);
        break;
    }
  });

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setStatus('failed'),
      PAGE_LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [status]);

  const rate = isPlaying && isFocused && !isScrubbing ? speed : 0;
  useEffect(() => {
    if (status === 'ready') {
      sendMessage({type: 'setRate', rate});
    }
  }, [status, rate, sendMessage]);

  function seek(timeS: number): void {
    setProgress({...progress, timeS});
    sendMessage({type: 'seek', timeS});
  }

  return {
    webViewProps,
    status,
    timeS: progress.timeS,
    durationS,
    terrainElevationM: progress.terrainElevationM,
    isPlaying,
    speed,
    togglePlaying() {
      if (!isPlaying && progress.timeS >= durationS) {
        seek(0);
      }
      setIsPlaying(!isPlaying);
    },
    cycleSpeed: () => setSpeedIndex((speedIndex + 1) % PLAYBACK_SPEEDS.length),
    seek,
    setIsScrubbing,
  };
}
