import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {usePageChannel} from '../../hooks/usePageChannel';
import type {
  FlyoverAppMessage,
  FlyoverPageMessage,
  FlyoverScene,
  FlyoverTile,
} from '../../lib/flyover/protocol';
import {getFlyoverDurationS} from '../../lib/flyover/timeline';
import type {WebViewProps} from '../../services/components';

const PLAYBACK_SPEEDS = [1, 2, 4, 0.5];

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
  /** Holds the flight while a finger is on the slider. */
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
    FlyoverPageMessage
  >(message => {
    switch (message.type) {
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
