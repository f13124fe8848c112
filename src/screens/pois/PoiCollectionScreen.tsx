import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/StackScreen';
import {useAppSelector} from '../../hooks/useAppStore';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import type {MapStackScreenProps} from '../../navigation/stacks/MapStack';
import {selectFeatureAccess} from '../../store/entitlement/entitlementSelectors';
import {LockedPoiCollection} from './components/LockedPoiCollection';
import {PoiCollectionList} from './components/PoiCollectionList';

export function PoiCollectionScreen({
  navigation,
}: MapStackScreenProps<'PoiCollection'>): ReactElement {
  const {t} = useTranslation(['pois', 'common']);
  const hasAccess = useAppSelector(selectFeatureAccess).poiCollection;
  const requirePremium = usePremiumGate();

  if (!hasAccess) {
    return (
      <StackScreen
        title={t('collection.title')}
        footer={
          <Button
            label={t('common:premium.unlock')}
            onPress={() => requirePremium('poiCollection')}
          />
        }>
        <LockedPoiCollection />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('collection.title')}
      isScrollable={false}
      footer={
        <Button
          icon={RouteIcon}
          label={t('collection.planLoop')}
          onPress={() =>
            navigation.popTo('Map', {loopRequest: {includeLandmarks: true}})
          }
        />
      }>
      <PoiCollectionList
        onSelect={focusedPoi => navigation.popTo('Map', {focusedPoi})}
      />
    </StackScreen>
  );
}
