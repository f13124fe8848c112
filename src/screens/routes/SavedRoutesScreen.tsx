import {FlashList} from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../components/StackScreen';
import {ErrorState} from '../../components/states/ErrorState';
import {SkeletonCard} from '../../components/states/Skeleton';
import {StateCard} from '../../components/states/StateCard';
import {useScreenInsets} from '../../hooks/useScreenInsets';
import type {MapStackScreenProps} from '../../navigation/stacks/MapStack';
import {useListRouteSummariesQuery} from '../../store/routes/routesApi';
import {SavedRouteRow} from './components/SavedRouteRow';

export function SavedRoutesScreen({
  navigation,
}: MapStackScreenProps<'SavedRoutes'>): ReactElement {
  const {t} = useTranslation('routes');
  const insets = useScreenInsets();
  const {data: routes, error, refetch} = useListRouteSummariesQuery();

  if (routes?.length) {
    return (
      <StackScreen
        title={t('saved.title')}
        subtitle={t('saved.count', {count: routes.length})}
        isScrollable={false}>
        <FlashList
          data={routes}
          keyExtractor={route => route.id}
          renderItem={({item}) => <SavedRouteRow route={item} />}
          contentContainerStyle={{paddingBottom: insets.bottom}}
          showsVerticalScrollIndicator={false}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('saved.title')}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!error && !routes && <SkeletonCard height={160} />}
      {!error && routes && (
        <StateCard
          icon={Bookmark}
          title={t('saved.emptyTitle')}
          body={t('saved.emptyBody')}
          action={{
            label: t('saved.emptyAction'),
            onPress: () => navigation.popTo('Map', {loopRequest: {}}),
          }}
        />
      )}
    </StackScreen>
  );
}
