import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PremiumPlan} from '../../../../common/schemas/purchases';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {getYearlySavingPercent} from '../../../lib/entitlement/yearlySaving';
import type {BillingProduct} from '../../../services/billing';
import type {PurchaseFlow} from '../usePurchaseFlow';
import {useStoreName} from '../useStoreName';
import {PlanTile} from './PlanTile';

interface PlanPickerProps {
  /** At least one. */
  products: BillingProduct[];
  flow: PurchaseFlow;
}

export function PlanPicker({products, flow}: PlanPickerProps): ReactElement {
  const {t} = useTranslation('premium');
  const [preferredPlan, setPreferredPlan] = useState<PremiumPlan>('yearly');
  const {plan: selectedPlan, displayPrice} =
    products.find(({plan}) => plan === preferredPlan) ?? products[0];
  const textValues = {price: displayPrice, store: useStoreName()};
  // A second plan, bought while the first is pending, would be charged as well.
  const isDisabled =
    flow.activeOperation !== null || flow.outcome === 'pending';
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('plans.label')}
        className="flex-row flex-wrap gap-x-2 gap-y-[1rem] pt-[0.25rem]">
        {products.map(product => (
          <PlanTile
            key={product.plan}
            product={product}
            savingPercent={
              product.plan === 'yearly'
                ? getYearlySavingPercent(products)
                : null
            }
            isSelected={product.plan === selectedPlan}
            isDisabled={isDisabled}
            onPress={() => setPreferredPlan(product.plan)}
          />
        ))}
      </View>
      <Button
        label={t(`plans.${selectedPlan}.action`, textValues)}
        isLoading={flow.activeOperation === 'purchase'}
        isDisabled={isDisabled}
        onPress={() => flow.purchase(selectedPlan)}
      />
      <Text variant="caption" tone="muted" className="text-center">
        {t(`plans.${selectedPlan}.terms`, textValues)}
      </Text>
    </>
  );
}
