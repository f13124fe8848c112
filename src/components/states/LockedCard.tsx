import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import type {PremiumFeature} from '../../lib/entitlement/featureAccess';
import {useGetHistoryExtentQuery} from '../../store/health/healthApi';
import {Card, CardHeader} from '../Card';
import {Chip} from '../Chip';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

export function PremiumChip(): ReactElement {
  const {t} = useTranslation();
  return <Chip icon={Lock} label={t('premium.label')} />;
}

interface LockedCardProps {
  feature: PremiumFeature;
  title: string;
  body: string;
}

/** Takes the place of a Premium card, and opens the upgrade sheet. */
export function LockedCard({
  feature,
  title,
  body,
}: LockedCardProps): ReactElement {
  const requirePremium = usePremiumGate();
  return (
    <Touchable onPress={() => requirePremium(feature)}>
      <Card>
        <CardHeader title={title} trailing={<PremiumChip />} />
        <Text variant="caption" tone="muted" className="-mt-1.5">
          {body}
        </Text>
      </Card>
    </Touchable>
  );
}

/** Ends a list or chart whose older history the free tier hides; otherwise renders nothing. */
export function HiddenHistoryCard(): ReactElement | null {
  const {t} = useTranslation();
  const {data: extent} = useGetHistoryExtentQuery();
  return extent?.hasHiddenHistory ? (
    <LockedCard
      feature="fullHistory"
      title={t('premium.historyTitle')}
      body={t('premium.historyBody')}
    />
  ) : null;
}
