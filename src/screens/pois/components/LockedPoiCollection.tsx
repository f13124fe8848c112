import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {PremiumChip} from '../../../components/states/LockedCard';
import {StateCard} from '../../../components/states/StateCard';

export function LockedPoiCollection(): ReactElement {
  const {t} = useTranslation('pois');
  return (
    <>
      <StateCard
        icon={Landmark}
        title={t('locked.title')}
        body={t('locked.body')}>
        <PremiumChip />
      </StateCard>
      <Card variant="list">
        <ListRow
          icon={Footprints}
          iconTone="positive"
          title={t('locked.visits.title')}
          subtitle={t('locked.visits.body')}
        />
        <ListRow
          icon={Compass}
          title={t('locked.nearby.title')}
          subtitle={t('locked.nearby.body')}
        />
        <ListRow
          icon={ShieldCheck}
          iconTone="sleep"
          title={t('locked.privacy.title')}
          subtitle={t('locked.privacy.body')}
        />
      </Card>
    </>
  );
}
