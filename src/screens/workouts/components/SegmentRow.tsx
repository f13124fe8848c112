import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {ROUTE_COLOR} from '../../../themes/dataColors';
import {useTheme} from '../../../themes/ThemeProvider';

export const SEGMENT_ROW_HEIGHT = 44;

interface SegmentRowProps {
  accessibilityName: string;
  label: string;
  value: string;
  /** Right-aligned columns after the bar. */
  details: string[];
  /** The bar's length, 0 to 1. */
  ratio: number;
  isFastest: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function SegmentRow({
  accessibilityName,
  label,
  value,
  details,
  ratio,
  isFastest,
  isSelected,
  onPress,
}: SegmentRowProps): ReactElement {
  const {t} = useTranslation('workouts');
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={[
        accessibilityName,
        value,
        ...details,
        ...(isFastest ? [t('segments.fastest')] : []),
      ].join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={{minHeight: SEGMENT_ROW_HEIGHT}}
      className={`-mx-2 flex-row flex-wrap content-center items-center gap-x-2 rounded-inner px-2 ${isSelected ? 'bg-accent-tint' : ''}`}>
      <Text variant="caption" tone="muted" className="min-w-[1.875rem]">
        {label}
      </Text>
      <Text variant="label" className="min-w-[2.5rem]">
        {value}
      </Text>
      <View className="min-w-10 flex-1 flex-row items-center gap-1 pr-4">
        <View
          className="h-2 rounded-full"
          style={{
            width: `${ratio * 100}%`,
            backgroundColor: ROUTE_COLOR,
            opacity: isSelected ? 1 : 0.38,
          }}
        />
        {isFastest && (
          <View>
            <Zap size={13} color={colors.accent} fill={colors.accent} />
          </View>
        )}
      </View>
      {details.map((detail, index) => (
        <Text
          key={index}
          variant="caption"
          tone="muted"
          className="min-w-[3.125rem] text-right">
          {detail}
        </Text>
      ))}
    </Touchable>
  );
}
