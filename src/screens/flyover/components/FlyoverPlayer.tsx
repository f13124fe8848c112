import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PAGE_HTML} from '../../../assets/pages/flyover.generated';
import {MapOverlayLayout} from '../../../components/map/MapOverlayLayout';
import {useMapColorScheme} from '../../../components/map/useMapColorScheme';
import {ScreenHeader} from '../../../components/StackScreen';
import {StateCard} from '../../../components/states/StateCard';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import type {FlyoverCoverage, FlyoverTile} from '../../../lib/flyover/protocol';
import {
  getTrackDistanceM,
  resampleTrack,
} from '../../../lib/flyover/trackSampling';
import type {TrackSeries} from '../../../lib/workouts/workoutTimeline';
import type {Sport} from '../../../models/healthRecords';
import {useServices} from '../../../services/ServicesContext';
import {useFlyoverPlayback} from '../useFlyoverPlayback';
import {FlyoverControls} from './FlyoverControls';
import {LoadingCard} from './LoadingCard';

interface FlyoverPlayerProps {
  subtitle: string | undefined;
  sport: Sport;
  track: TrackSeries;
  coverage: FlyoverCoverage;
  tiles: FlyoverTile[];
}

export function FlyoverPlayer({
  subtitle,
  sport,
  track,
  coverage,
  tiles,
}: FlyoverPlayerProps): ReactElement {
  const {t} = useTranslation(['flyover', 'common']);
  const {WebView} = useServices().components;
  const colorScheme = useMapColorScheme();
  const distanceUnitM = useFormatter().units.long.lengthM;
  const [retryCount, setRetryCount] = useState(0);
  const positions = useMemo(() => resampleTrack(track), [track]);
  const playback = useFlyoverPlayback(
    {
      positions,
      distanceM: getTrackDistanceM(track),
      distanceUnitM,
      coverage,
      colorScheme,
    },
    tiles,
  );
  const {status} = playback;

  const notices = {
    loading: <LoadingCard />,
    ready: null,
    failed: (
      <StateCard
        icon={CircleAlert}
        tone="warning"
        title={t('failed.title')}
        body={t('failed.body')}
        action={{
          label: t('common:actions.retry'),
          variant: 'secondary',
          onPress: () => setRetryCount(retryCount + 1),
        }}
      />
    ),
  };
  return (
    <MapOverlayLayout
      renderMap={() => (
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
          {/* A page takes its scene once, so a new colour scheme or a retry needs a new page. */}
          <WebView
            key={`${colorScheme}-${retryCount}`}
            {...playback.webViewProps}
            html={PAGE_HTML}
            accessibilityLabel={t('view')}
            style={{flex: 1}}
          />
          {status !== 'ready' && (
            <View className="absolute inset-0 bg-screen" />
          )}
        </View>
      )}
      header={<ScreenHeader title={t('title')} subtitle={subtitle} />}
      notices={notices[status]}
      buttons={null}
      footer={
        status === 'ready' && (
          <View className="gap-1">
            <View className="mr-2 self-end rounded-full bg-card px-1.5 opacity-80">
              <Text
                variant="micro"
                allowFontScaling={false}
                style={{fontSize: 10, lineHeight: 14}}>
                {t('attribution')}
              </Text>
            </View>
            <FlyoverControls track={track} sport={sport} playback={playback} />
          </View>
        )
      }
    />
  );
}
