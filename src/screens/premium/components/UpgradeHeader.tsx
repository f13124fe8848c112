import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../themes/ThemeProvider';
import type {PurchaseFlow} from '../usePurchaseFlow';

interface UpgradeHeaderProps {
  flow: PurchaseFlow;
  onClose: () => void;
}

export function UpgradeHeader({
  flow,
  onClose,
}: UpgradeHeaderProps): ReactElement {
  const {t} = useTranslation(['premium', 'common']);
  const {colors} = useTheme();
  const isRestoring = flow.activeOperation === 'restore';
  return (
    <View className="flex-row items-center gap-2.5 px-3 pb-2">
      <IconButton
        icon={X}
        accessibilityLabel={t('common:actions.close')}
        onPress={onClose}
      />
      <Text role="heading" variant="heading" className="flex-1">
        {t('name')}
      </Text>
      <Touchable
        aria-label={t('restorePurchases')}
        aria-busy={isRestoring}
        disabled={flow.activeOperation !== null}
        onPress={flow.restore}
        className="min-h-11 min-w-20 items-center justify-center rounded-full bg-card px-4">
        {isRestoring ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Text variant="captionStrong" tone="accent">
            {t('restore')}
          </Text>
        )}
      </Touchable>
    </View>
  );
}
