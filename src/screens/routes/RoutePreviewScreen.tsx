import RouteOff from 'lucide-react-native/icons/route-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../components/StackScreen';
import {ErrorState} from '../../components/states/ErrorState';
import {SkeletonCard} from '../../components/states/Skeleton';
import {StateCard} from '../../components/states/StateCard';
import type {RootScreenProps} from '../../navigation/routeParams';
import {useGetRouteQuery} from '../../store/routes/routesApi';
import {RoutePreview} from './components/RoutePreview';

export function RoutePreviewScreen({
  navigation,
  route: {params},
}: RootScreenProps<'RoutePreview'>): ReactElement {
  const {t} = useTranslation(['routes', 'common']);
  const [routeId, unsavedRoute] =
    'route' in params
      ? [params.route.id, params.route]
      : [params.routeId, null];
  const {currentData: savedRoute, error, refetch} = useGetRouteQuery(routeId);
  const route = savedRoute ?? unsavedRoute;
  if (route) {
    return (
      <RoutePreview
        route={route}
        isSaved={route === savedRoute}
        isSunsetPlanned={'route' in params && params.isSunsetPlanned}
      />
    );
  }
  return (
    <StackScreen title={t('preview.title')}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!error && savedRoute === undefined && <SkeletonCard height={280} />}
      {!error && savedRoute === null && (
        <StateCard
          icon={RouteOff}
          tone="muted"
          title={t('preview.missingTitle')}
          body={t('preview.missingBody')}
          action={{
            label: t('common:actions.back'),
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      )}
    </StackScreen>
  );
}
