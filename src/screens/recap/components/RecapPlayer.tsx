import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {PAGE_HTML} from '../../../assets/pages/recap.generated';
import {Card} from '../../../components/Card';
import {SwitchRow} from '../../../components/ListRow';
import {StackScreen} from '../../../components/StackScreen';
import {Skeleton} from '../../../components/states/Skeleton';
import {SCREEN_GUTTER} from '../../../constants/layout';
import {usePageChannel} from '../../../hooks/usePageChannel';
import {useScreenInsets} from '../../../hooks/useScreenInsets';
import {toText} from '../../../lib/format/quantity';
import type {RecapCommand, RecapEvent} from '../../../lib/recap/protocol';
import {PRIVACY_RADIUS_M} from '../../../lib/recap/recapRoute';
import {
  createRecapTimeline,
  RECAP_HEIGHT,
  RECAP_WIDTH,
} from '../../../lib/recap/recapTimeline';
import {useServices} from '../../../services/ServicesContext';
import type {AnalyzedWorkout} from '../../workouts/useWorkout';
import {useWorkoutFormatter} from '../../workouts/workoutFormatter';
import {createRecapScript} from '../createRecapScript';
import {useRecapExport} from '../useRecapExport';
import {ExportControls} from './ExportControls';
import {PlaybackControls} from './PlaybackControls';

/** The height of the header, the playback controls and the share button, with their gaps. */
const CONTROLS_HEIGHT = 206;
const PRIVACY_ROW_HEIGHT = 56;
const MIN_VIDEO_HEIGHT = 260;

function useVideoSize(hasPrivacyRow: boolean): {width: number; height: number} {
  const windowSize = useWindowDimensions();
  const insets = useScreenInsets();
  const freeHeight =
    windowSize.height -
    insets.top -
    insets.bottom -
    CONTROLS_HEIGHT -
    (hasPrivacyRow ? PRIVACY_ROW_HEIGHT : 0);
  const scale = Math.min(
    Math.max(MIN_VIDEO_HEIGHT, freeHeight) / RECAP_HEIGHT,
    (windowSize.width - 2 * SCREEN_GUTTER) / RECAP_WIDTH,
  );
  return {
    width: Math.floor(RECAP_WIDTH * scale),
    height: Math.floor(RECAP_HEIGHT * scale),
  };
}

export function RecapPlayer({
  workout,
}: {
  workout: AnalyzedWorkout;
}): ReactElement {
  const {t} = useTranslation(['recap', 'workouts', 'common']);
  const {WebView} = useServices().components;
  const formatter = useWorkoutFormatter();
  const isMotionReduced = useReducedMotion();
  const hasTrack = workout.analysis.track !== null;
  const videoSize = useVideoSize(hasTrack);
  const [areEndsHidden, setAreEndsHidden] = useState(true);
  // Counts the page's starts: the system may restart a web view to reclaim memory.
  const [pageStartCount, setPageStartCount] = useState(0);
  const [playback, setPlayback] = useState({timeS: 0, isPlaying: false});
  const script = useMemo(
    () => createRecapScript({workout, formatter, t}, areEndsHidden),
    [workout, formatter, t, areEndsHidden],
  );

  const {webViewProps, sendMessage} = usePageChannel<RecapCommand, RecapEvent>(
    handleEvent,
  );
  const recapExport = useRecapExport(
    sendMessage,
    `${script.appName} ${script.title} ${workout.summary.date}`,
  );
  const isReady = pageStartCount > 0;

  function handleEvent(event: RecapEvent): void {
    if (event.type === 'ready') {
      recapExport.cancelExport();
      setPageStartCount(count => count + 1);
    } else if (event.type === 'playback') {
      setPlayback({timeS: event.timeS, isPlaying: event.isPlaying});
    } else {
      recapExport.handleExportEvent(event);
    }
  }

  useEffect(() => {
    if (pageStartCount > 0) {
      sendMessage({type: 'load', script, shouldPlay: !isMotionReduced});
    }
  }, [pageStartCount, script, isMotionReduced, sendMessage]);

  function changePrivacy(isHidden: boolean): void {
    // A running export would otherwise share the route with the previous setting.
    recapExport.cancelExport();
    setAreEndsHidden(isHidden);
  }

  const hiddenKey =
    script.figure.type === 'route' ? 'privacy.hidden' : 'privacy.allHidden';
  return (
    <StackScreen
      title={t('title')}
      subtitle={script.title}
      footer={<ExportControls recapExport={recapExport} isReady={isReady} />}>
      <View
        className="self-center overflow-hidden rounded-card"
        style={videoSize}>
        <WebView
          {...webViewProps}
          html={PAGE_HTML}
          accessibilityLabel={t('preview', {title: script.title})}
        />
        {!isReady && (
          <View className="absolute inset-0 bg-screen">
            <Skeleton height={videoSize.height} />
          </View>
        )}
      </View>
      <Card variant="list">
        <PlaybackControls
          {...playback}
          durationS={createRecapTimeline(script.panels.length).durationS}
          isDisabled={!isReady || recapExport.state.status === 'encoding'}
          onCommand={sendMessage}
        />
        {hasTrack && (
          <SwitchRow
            title={t('privacy.title')}
            subtitle={t(areEndsHidden ? hiddenKey : 'privacy.visible', {
              distance: toText(formatter.formatElevation(PRIVACY_RADIUS_M)),
            })}
            value={areEndsHidden}
            onChange={changePrivacy}
          />
        )}
      </Card>
    </StackScreen>
  );
}
