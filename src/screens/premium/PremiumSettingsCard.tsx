import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Entitlement} from '../../../common/schemas/purchases';
import {AppIcon} from '../../components/AppIcon';
import {Button} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {Text} from '../../components/Text';
import {showToast} from '../../components/ToastHost';
import {useAppSelector} from '../../hooks/useAppStore';
import {formatDate} from '../../lib/format/formatDate';
import {getLocalDate} from '../../lib/time/localDate';
import {useServices} from '../../services/ServicesContext';
import {
  selectEntitlement,
  selectHasRenewingSubscription,
} from '../../store/entitlement/entitlementSelectors';
import {OutcomeMessage} from './components/OutcomeMessage';
import {VerificationState} from './components/VerificationState';
import {usePurchaseFlow} from './usePurchaseFlow';
import {useStoreName} from './useStoreName';

function useStatusText(entitlement: Entitlement): string {
  const {t} = useTranslation('premium');
  const {clock} = useServices();
  if (entitlement.tier === 'free') {
    return t('settings.free');
  }
  const {plan, expiresAtMs, renewal} = entitlement;
  if (expiresAtMs === null) {
    return t('settings.lifetime');
  }
  const date = getLocalDate(expiresAtMs, clock.getUtcOffsetMin(expiresAtMs));
  // The date passes without news while the phone is offline.
  const statusKey = expiresAtMs < clock.getNowMs() ? 'overdue' : renewal;
  return t(`settings.${statusKey}`, {
    plan: t(`plans.${plan}.name`),
    date: formatDate(date, 'dayMonthYear'),
  });
}

function ManageButton(): ReactElement {
  const {t} = useTranslation('premium');
  const {billing} = useServices();
  const store = useStoreName();
  return (
    <Button
      variant="secondary"
      className="grow"
      label={t('settings.manage')}
      onPress={() =>
        billing
          .openSubscriptionSettings()
          .catch(() =>
            showToast('error', t('outcomes.storeUnavailable', {store})),
          )
      }
    />
  );
}

/** The user's plan, with purchase, restore and manage. */
export function PremiumSettingsCard(): ReactElement {
  const {t} = useTranslation(['premium', 'common']);
  const navigation = useNavigation();
  const flow = usePurchaseFlow();
  const entitlement = useAppSelector(selectEntitlement);
  const hasRenewingSubscription = useAppSelector(selectHasRenewingSubscription);
  const statusText = useStatusText(entitlement);
  const premium = entitlement.tier === 'premium' ? entitlement : null;
  const isLifetime = premium?.plan === 'lifetime';
  const outcomeMessage = flow.outcome && (
    <OutcomeMessage outcome={flow.outcome} />
  );

  if (flow.isAwaitingVerification) {
    return (
      <Card>
        <VerificationState flow={flow} />
        {outcomeMessage}
      </Card>
    );
  }
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <AppIcon size={48} />
        <View className="flex-1">
          <CardHeader title={t('name')} subtitle={statusText} />
        </View>
      </View>
      {premium?.renewal === 'paymentFailed' && (
        <Text variant="caption" tone="warning">
          {t('settings.paymentFailedNote')}
        </Text>
      )}
      {isLifetime && hasRenewingSubscription && (
        <Text variant="caption" tone="warning">
          {t('settings.redundantSubscriptionNote')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {!premium && (
          <Button
            className="grow"
            label={t('common:premium.unlock')}
            onPress={() => navigation.navigate('Upgrade', {})}
          />
        )}
        {premium && (!isLifetime || hasRenewingSubscription) && (
          <ManageButton />
        )}
        <Button
          variant="secondary"
          className="grow"
          label={t(isLifetime ? 'restorePurchases' : 'restore')}
          isLoading={flow.activeOperation === 'restore'}
          onPress={flow.restore}
        />
      </View>
      {outcomeMessage}
    </Card>
  );
}
