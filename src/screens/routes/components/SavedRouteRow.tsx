import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {RouteThumbnail} from '../../../components/RouteThumbnail';
import {useFormatter} from '../../../hooks/useFormatter';
import {toText} from '../../../lib/format/quantity';
import type {RouteSummary} from '../../../models/route';

export function SavedRouteRow({route}: {route: RouteSummary}): ReactElement {
  const {t} = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  const {formatDistance, formatElevation} = useFormatter();
  const details = [
    toText(formatDistance(route.distanceM)),
    route.elevationGainM !== null &&
      `↑\u00A0${toText(formatElevation(route.elevationGainM))}`,
    t(`common:sports.${route.sport}`),
    t(`routeTypes.${route.routeType}`),
  ];
  return (
    <Card variant="list" className="mb-2.5">
      <ListRow
        leading={<RouteThumbnail polyline={route.overviewPolyline} size={60} />}
        title={route.name}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('RoutePreview', {routeId: route.id})}
      />
    </Card>
  );
}
