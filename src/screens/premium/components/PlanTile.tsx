import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {BillingProduct} from '../../../services/billing';
import {useTheme} from '../../../themes/ThemeProvider';

/** Three prices at the larger size need this width to share a row. */
const MIN_LARGE_PRICE_WINDOW_WIDTH = 360;

interface PlanTileProps {
  product: BillingProduct;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanTile({
  product: {plan, displayPrice},
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanTileProps): ReactElement {
  const {t} = useTranslation('premium');
  const {colors} = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_LARGE_PRICE_WINDOW_WIDTH;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-w-[30%] grow items-center justify-center rounded-control border-2 px-1 pb-2.5 pt-3.5 ${isSelected ? 'border-accent bg-accent-tint' : 'border-track'}`}>
      <View className="flex-row items-center gap-1">
        {isSelected && (
          <Check size={14} strokeWidth={3} color={colors.accent} />
        )}
        <Text variant="captionStrong" tone={isSelected ? 'accent' : 'primary'}>
          {t(`plans.${plan}.name`)}
        </Text>
      </View>
      <Text variant={isNarrow ? 'heading' : 'value'}>{displayPrice}</Text>
      <Text variant="caption" tone="muted">
        {t(`plans.${plan}.period`)}
      </Text>
      {savingPercent !== null && (
        <View className="absolute -top-[0.625rem] self-center rounded-full bg-accent-fill px-2 py-0.5">
          <Text variant="micro" tone="onAccent">
            {t('plans.saving', {percent: savingPercent})}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
