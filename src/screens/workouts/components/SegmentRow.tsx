import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {toText, type Quantity} from '../../../lib/format/quantity';
import {ROUTE_COLOR} from '../../../themes/dataColors';
import {useTheme} from '../../../themes/ThemeProvider';

export const SEGMENT_ROW_HEIGHT = 44;

const LABEL_COLUMN_CLASS = 'min-w-[2.125rem]';
const VALUE_COLUMN_CLASS = 'min-w-[2.5rem]';
const DETAIL_COLUMN_CLASS = 'min-w-[2rem] text-right';

interface SegmentHeaderProps {
  label: string;
  value: string;
  details: string[];
}

/** Names the columns of `SegmentRow`. Screen readers hear the units in each row instead. */
export function SegmentHeader({
  label,
  value,
  details,
}: SegmentHeaderProps): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-x-1.5 pb-1">
      <Text variant="micro" tone="muted" className={LABEL_COLUMN_CLASS}>
        {label}
      </Text>
      <Text variant="micro" tone="muted" className="flex-1">
        {value}
      </Text>
      {details.map(detail => (
        <Text
          key={detail}
          variant="micro"
          tone="muted"
          className={DETAIL_COLUMN_CLASS}>
          {detail}
        </Text>
      ))}
    </View>
  );
}

interface SegmentRowProps {
  accessibilityName: string;
  label: string;
  value: Quantity;
  /** Right-aligned columns after the bar. */
  details: Quantity[];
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
        ...[value, ...details].map(toText),
        ...(isFastest ? [t('segments.fastest')] : []),
      ].join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={{minHeight: SEGMENT_ROW_HEIGHT}}
      className={`-mx-2 flex-row flex-wrap content-center items-center gap-x-1.5 rounded-inner px-2 ${isSelected ? 'bg-accent-tint' : ''}`}>
      <Text variant="caption" tone="muted" className={LABEL_COLUMN_CLASS}>
        {label}
      </Text>
      <Text variant="label" className={VALUE_COLUMN_CLASS}>
        {value[0].value}
      </Text>
      <View className="flex-1 flex-row items-center gap-1 overflow-hidden pr-5">
        <View
          className="h-2 rounded-full"
          style={{
            width: `${ratio * 100}%`,
            backgroundColor: ROUTE_COLOR,
            opacity: isSelected ? 1 : 0.42,
          }}
        />
        {isFastest && (
          <View>
            <Zap size={13} color={colors.accent} fill={colors.accent} />
          </View>
        )}
      </View>
      {/* These wrap together, so that each stays under its header. */}
      <View className="ml-auto flex-row gap-x-1.5">
        {details.map(([detail], index) => (
          <Text
            key={index}
            variant="caption"
            tone="muted"
            className={DETAIL_COLUMN_CLASS}>
            {detail.value}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}
