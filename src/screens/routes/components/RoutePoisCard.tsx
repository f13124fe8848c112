import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CardHeader} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {POI_ICONS} from '../../../constants/poiIcons';
import {useFormatter} from '../../../hooks/useFormatter';
import {toText} from '../../../lib/format/quantity';
import type {RoutePath} from '../../../models/route';

export function RoutePoisCard({
  path: {pois},
}: {
  path: RoutePath;
}): ReactElement | null {
  const {t} = useTranslation(['routes', 'pois']);
  const {formatDistance} = useFormatter();
  if (pois.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader title={t('preview.pois')} />
      <View className="-my-2">
        {pois.map(({id, name, category, distanceFromStartM}) => (
          <ListRow
            key={`${id}-${distanceFromStartM}`}
            icon={POI_ICONS[category]}
            title={name ?? t(`pois:categories.${category}`)}
            subtitle={
              name === null ? undefined : t(`pois:categories.${category}`)
            }
            trailing={
              <Text variant="caption" tone="muted">
                {toText(formatDistance(distanceFromStartM))}
              </Text>
            }
          />
        ))}
      </View>
    </Card>
  );
}
