import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Slider} from '../../../components/Slider';
import {Text} from '../../../components/Text';
import {formatStopwatch} from '../../../lib/format/quantity';
import type {RecapCommand} from '../../../lib/recap/protocol';

const ACTION_ICONS = {play: Play, pause: Pause, replay: RotateCcw};

interface PlaybackControlsProps {
  timeS: number;
  durationS: number;
  isPlaying: boolean;
  isDisabled: boolean;
  onCommand: (command: RecapCommand) => void;
}

export function PlaybackControls({
  timeS,
  durationS,
  isPlaying,
  isDisabled,
  onCommand,
}: PlaybackControlsProps): ReactElement {
  const {t} = useTranslation('recap');
  const startAction = timeS >= durationS ? 'replay' : 'play';
  const action = isPlaying ? 'pause' : startAction;
  return (
    <View className="flex-row items-center gap-3 py-1.5">
      <IconButton
        variant="accent"
        icon={ACTION_ICONS[action]}
        accessibilityLabel={t(action)}
        isDisabled={isDisabled}
        onPress={() => onCommand({type: isPlaying ? 'pause' : 'play'})}
      />
      <Slider
        accessibilityLabel={t('position')}
        style={{flex: 1}}
        disabled={isDisabled}
        maximumValue={durationS}
        value={timeS}
        onSlidingStart={() => onCommand({type: 'pause'})}
        onValueChange={value => onCommand({type: 'seek', timeS: value})}
      />
      <Text variant="caption" tone="muted" className="min-w-[2rem] text-right">
        {formatStopwatch(timeS)}
      </Text>
    </View>
  );
}
