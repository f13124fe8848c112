import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {MapPanel, MapPanelStat} from '../../../components/map/MapPanel';
import {Slider} from '../../../components/Slider';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatter} from '../../../hooks/useFormatter';
import {getTrackRatio} from '../../../lib/flyover/timeline';
import {
  getTrackDistanceM,
  getTrackReading,
} from '../../../lib/flyover/trackSampling';
import type {TrackSeries} from '../../../lib/workouts/workoutTimeline';
import type {Sport} from '../../../models/healthRecords';
import type {FlyoverPlayback} from '../useFlyoverPlayback';

const ACTION_ICONS = {play: Play, pause: Pause, replay: RotateCcw};

interface FlyoverControlsProps {
  track: TrackSeries;
  sport: Sport;
  playback: FlyoverPlayback;
}

function Readings({
  track,
  sport,
  playback,
}: FlyoverControlsProps): ReactElement {
  const {t} = useTranslation('flyover');
  const formatter = useFormatter();
  const {distanceM, speedMps, elevationM} = getTrackReading(
    track,
    getTrackRatio(playback.timeS, getTrackDistanceM(track)),
  );
  const readings = [
    {name: 'distance', quantity: formatter.formatDistance(distanceM, 2)},
    {
      name: sport === 'ride' ? 'speed' : 'pace',
      quantity: formatter.formatPace(speedMps, sport),
    },
    {
      name: 'elevation',
      quantity: formatter.formatElevation(
        elevationM ?? playback.terrainElevationM,
      ),
    },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {readings.map(({name, quantity}) => (
        // Equal columns keep the numbers in place while their digits change.
        <View key={name} className="min-w-[5.25rem] flex-1">
          <MapPanelStat
            testID={`flyover-${name}`}
            label={t(`readings.${name}`)}
            quantity={quantity}
          />
        </View>
      ))}
    </View>
  );
}

function TimeSlider({
  playback: {timeS, durationS, seek, setIsScrubbing},
}: {
  playback: FlyoverPlayback;
}): ReactElement {
  const {t} = useTranslation('flyover');
  // While the thumb is held, the page's delayed progress must not pull it back.
  const [heldTimeS, setHeldTimeS] = useState<number | null>(null);
  return (
    <Slider
      accessibilityLabel={t('controls.position')}
      style={{flex: 1}}
      maximumValue={durationS}
      value={heldTimeS ?? timeS}
      onSlidingStart={() => {
        setHeldTimeS(timeS);
        setIsScrubbing(true);
      }}
      onValueChange={seek}
      onSlidingComplete={value => {
        seek(value);
        setHeldTimeS(null);
        setIsScrubbing(false);
      }}
    />
  );
}

export function FlyoverControls(props: FlyoverControlsProps): ReactElement {
  const {t} = useTranslation('flyover');
  const {isPlaying, timeS, durationS, speed, togglePlaying, cycleSpeed} =
    props.playback;
  const pausedAction = timeS >= durationS ? 'replay' : 'play';
  const action = isPlaying ? 'pause' : pausedAction;
  return (
    <MapPanel>
      <Readings {...props} />
      <View className="flex-row items-center gap-2.5">
        <IconButton
          icon={ACTION_ICONS[action]}
          variant="accent"
          accessibilityLabel={t(`controls.${action}`)}
          onPress={togglePlaying}
        />
        <TimeSlider playback={props.playback} />
        <Touchable
          aria-label={t('controls.speed', {speed})}
          onPress={cycleSpeed}
          className="h-11 min-w-14 items-center justify-center rounded-full bg-screen px-2">
          <Text variant="label">{t('controls.speedValue', {speed})}</Text>
        </Touchable>
      </View>
    </MapPanel>
  );
}
