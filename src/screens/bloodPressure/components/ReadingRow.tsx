import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {
  formatPressure,
  isValidReading,
} from '../../../lib/bloodPressure/statistics';
import type {BloodPressureReading} from '../../../lib/bloodPressure/tags';
import {useTheme} from '../../../themes/ThemeProvider';
import {useReadingTimeLabel} from '../useReadingTimeLabel';

export function ReadingRow({
  reading,
  onPress,
}: {
  reading: BloodPressureReading;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation('bloodPressure');
  const {colors} = useTheme();
  const timeLabel = useReadingTimeLabel(reading);
  const isValid = isValidReading(reading);
  return (
    <Touchable
      testID="blood-pressure-reading"
      accessibilityHint={t('tags.hint')}
      onPress={onPress}
      className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 py-2">
      <View className="max-w-full">
        <Text
          variant="heading"
          tone={isValid ? 'primary' : 'muted'}
          className={isValid ? '' : 'line-through'}>
          {formatPressure(reading)}
        </Text>
        <Text variant="caption" tone="muted">
          {timeLabel}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap items-center gap-1.5">
        {!isValid && (
          <Chip
            tone="warning"
            icon={TriangleAlert}
            label={t('invalid.label')}
          />
        )}
        {reading.tags.map(tag => (
          <Chip key={tag} icon={Tag} label={tag} />
        ))}
        {reading.tags.length === 0 && <Plus size={18} color={colors.muted} />}
      </View>
    </Touchable>
  );
}
