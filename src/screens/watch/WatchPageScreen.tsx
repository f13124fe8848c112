import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import difference from 'lodash/difference';
import without from 'lodash/without';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {SectionFootnote, SectionTitle} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {
  MAX_PAGE_METRIC_COUNT,
  WATCH_METRICS,
  type WatchPage,
} from '../../models/watchSettings';
import type {TodayStackParams} from '../../navigation/stacks/TodayStack';
import {PreviewCard} from './components/PreviewCard';
import {useWatchSettings} from './useWatchSettings';

function moveUp(page: WatchPage, index: number): WatchPage {
  return [
    ...page.slice(0, index - 1),
    page[index],
    page[index - 1],
    ...page.slice(index + 1),
  ];
}

export function WatchPageScreen({
  navigation,
  route,
}: NativeStackScreenProps<TodayStackParams, 'WatchPage'>): ReactElement {
  const {t} = useTranslation('companion');
  const {pageIndex} = route.params;
  const [{pages}, saveWatchSettings] = useWatchSettings();
  // Keeps a deleted page in view while the screen slides away.
  const [deletedPage, setDeletedPage] = useState<WatchPage | null>(null);
  const page = deletedPage ?? pages[pageIndex];

  function savePage(metrics: WatchPage): void {
    void saveWatchSettings({
      pages: pages.map((otherPage, index) =>
        index === pageIndex ? metrics : otherPage,
      ),
    });
  }

  function deletePage(): void {
    setDeletedPage(page);
    navigation.goBack();
    void saveWatchSettings({
      pages: pages.filter((_, index) => index !== pageIndex),
    });
  }

  return (
    <StackScreen
      title={t('pages.name', {pageNumber: pageIndex + 1})}
      subtitle={t('pages.title')}>
      <PreviewCard page={page} />
      <SectionTitle>{t('pages.shown')}</SectionTitle>
      <Card variant="list">
        {page.map((metric, index) => {
          const name = t(`metrics.${metric}`);
          return (
            <View key={metric} className="-mr-2 flex-row items-center">
              <Text variant="label" className="flex-1">
                {name}
              </Text>
              {index > 0 && (
                <IconButton
                  icon={ArrowUp}
                  variant="plain"
                  accessibilityLabel={t('pages.moveUp', {metric: name})}
                  onPress={() => savePage(moveUp(page, index))}
                />
              )}
              <IconButton
                icon={X}
                variant="plain"
                accessibilityLabel={t('pages.remove', {metric: name})}
                isDisabled={page.length === 1}
                onPress={() => savePage(without(page, metric))}
              />
            </View>
          );
        })}
      </Card>
      {page.length < MAX_PAGE_METRIC_COUNT ? (
        <>
          <SectionTitle>{t('pages.available')}</SectionTitle>
          <Card variant="list" className="flex-row flex-wrap gap-x-2">
            {difference(WATCH_METRICS, page).map(metric => (
              <Touchable
                key={metric}
                className="min-h-11 max-w-full justify-center py-1"
                onPress={() => savePage([...page, metric])}>
                <Chip icon={Plus} label={t(`metrics.${metric}`)} />
              </Touchable>
            ))}
          </Card>
        </>
      ) : (
        <SectionFootnote>
          {t('pages.full', {metricCount: MAX_PAGE_METRIC_COUNT})}
        </SectionFootnote>
      )}
      {pages.length > 1 && (
        <Button
          variant="danger"
          label={t('pages.delete')}
          isDisabled={deletedPage !== null}
          onPress={deletePage}
        />
      )}
    </StackScreen>
  );
}
