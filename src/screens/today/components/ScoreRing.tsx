import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MetricLink} from '../../../components/MetricLink';
import {Ring} from '../../../components/Ring';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAppSelector} from '../../../hooks/useAppStore';
import {MISSING_VALUE} from '../../../lib/format/quantity';
import {MAX_SCORE} from '../../../lib/scoring/constants';
import type {RingDescription} from '../../../lib/today/describeRings';

const REVEAL_DELAY_MS = 250;

interface ScoreRingProps extends RingDescription {
  icon: LucideIcon;
}

export function ScoreRing({
  metricKey,
  icon: Icon,
  score,
  learningProgress,
  colors,
  caption,
}: ScoreRingProps): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const areScoresVisible = useAppSelector(
    state => state.settings.areRingScoresVisible,
  );
  const [isHeld, setIsHeld] = useState(false);
  const title = t(`metrics.${metricKey}`);
  const scoreText = score === null ? MISSING_VALUE : String(Math.round(score));
  const progress = (score === null && learningProgress) || {
    ratio: (score ?? 0) / MAX_SCORE,
  };
  return (
    <View className="min-w-[5.25rem] max-w-[50%] flex-1 items-center gap-2">
      <MetricLink
        metricKey={metricKey}
        hitSlop={0}
        aria-label={t('rings.label', {
          title,
          score: score === null ? t('rings.noScore') : scoreText,
        })}
        delayLongPress={REVEAL_DELAY_MS}
        onLongPress={areScoresVisible ? undefined : () => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        className="w-[88%] max-w-[6rem]">
        <Ring progress={progress} colors={colors}>
          {areScoresVisible || isHeld || score === null ? (
            <Text variant="title">{scoreText}</Text>
          ) : (
            <Icon size={26} color={colors[0]} />
          )}
        </Ring>
      </MetricLink>
      <Touchable
        accessibilityHint={t('trends.hint')}
        onPress={() => navigation.navigate('Trend', {metricKey})}
        className="min-h-11 w-full">
        <Text
          variant="label"

          className="text-center">
          {title}
        </Text>
        <Text variant="caption" tone="muted" className="text-center">
          {caption}
        </Text>
      </Touchable>
    </View>
  );
}
