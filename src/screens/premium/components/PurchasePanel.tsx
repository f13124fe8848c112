import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {premiumPlanSchema} from '../../../../common/schemas/purchases';

import {Skeleton} from '../../../components/states/Skeleton';
import {StateCard} from '../../../components/states/StateCard';
import {useRefetchWhenOnline} from '../../../hooks/useRefetchWhenOnline';
import {useListProductsQuery} from '../../../store/entitlement/productsApi';
import type {PurchaseFlow} from '../usePurchaseFlow';
import {useStoreName} from '../useStoreName';
import {LegalLinks} from './LegalLinks';
import {OutcomeMessage} from './OutcomeMessage';
import {PlanPicker} from './PlanPicker';
import {VerificationState} from './VerificationState';

const PROBLEM_ICONS = {offline: WifiOff, failed: CircleAlert, empty: Store};

function PlansSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('loading')} className="gap-3 pt-1">
      <View className="flex-row gap-2">
        {premiumPlanSchema.options.map(plan => (
          <View key={plan} className="flex-1">
            <Skeleton height={92} borderRadius={16} />
          </View>
        ))}
      </View>
      <Skeleton height={48} borderRadius={16} />
      <Skeleton height={36} />
    </View>
  );
}

function Plans({flow}: {flow: PurchaseFlow}): ReactElement {
  const {t} = useTranslation(['premium', 'common']);
  const store = useStoreName();
  const query = useListProductsQuery();
  useRefetchWhenOnline(query);
  if (query.isFetching) {
    return <PlansSkeleton />;
  }
  if (query.isSuccess && query.data.length > 0) {
    return <PlanPicker products={query.data} flow={flow} />;
  }
  const failure = query.error?.code === 'offline' ? 'offline' : 'failed';
  const problem = query.isSuccess ? 'empty' : failure;
  return (
    <StateCard
      isCompact
      icon={PROBLEM_ICONS[problem]}
      tone="warning"
      title={t(`products.${problem}.title`)}
      body={t(`products.${problem}.body`, {store})}
      action={{
        label: t('common:actions.retry'),
        variant: 'secondary',
        onPress: () => query.refetch(),
      }}
    />
  );
}

export function PurchasePanel({flow}: {flow: PurchaseFlow}): ReactElement {
  return (
    <>
      {flow.outcome && flow.outcome !== 'granted' && (
        <OutcomeMessage outcome={flow.outcome} />
      )}
      {flow.isAwaitingVerification ? (
        <VerificationState flow={flow} />
      ) : (
        <Plans flow={flow} />
      )}
      <LegalLinks />
    </>
  );
}
