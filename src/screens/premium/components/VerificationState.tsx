import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StateCard} from '../../../components/states/StateCard';
import type {PurchaseFlow} from '../usePurchaseFlow';

/** Takes the place of the plans, so that nobody pays twice. */
export function VerificationState({flow}: {flow: PurchaseFlow}): ReactElement {
  const {t} = useTranslation('premium');
  return (
    <StateCard
      isCompact
      icon={ReceiptText}
      title={t('verification.title')}
      body={t('verification.body')}
      action={{
        label: t('verification.action'),
        isLoading: flow.activeOperation === 'verification',
        onPress: flow.verify,
      }}
    />
  );
}
