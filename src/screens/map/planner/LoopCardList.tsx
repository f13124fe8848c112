import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Info from 'lucide-react-native/icons/info';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ErrorState} from '../../../components/states/ErrorState';
import {Skeleton} from '../../../components/states/Skeleton';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {useRoutePredictor} from '../../../hooks/useRoutePredictor';
import {toText} from '../../../lib/format/quantity';
import type {LoopCard, MissingCard} from '../../../lib/loops/chooseLoopCards';
import {useServices} from '../../../services/ServicesContext';
import {useTheme} from '../../../themes/ThemeProvider';
import {LoopCardRow} from './LoopCardRow';
import type {LoopOptions} from './loopOptions';
import type {LoopResults} from './useLoopResults';

function Note({text}: {text: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <View className="flex-row items-center gap-2 px-2 py-0.5">
      <Info size={14} color={colors.muted} />
      <Text variant="caption" tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function LoadingCards(): ReactElement {
  const {t} = useTranslation('map');
  return (
    <View
      accessible
      aria-busy
      aria-label={t('planner.loading')}
      className="gap-1.5">
      {[0, 1, 2].map(index => (
        <Skeleton key={index} height={70} borderRadius={16} />
      ))}
    </View>
  );
}

export function LoopCardList({
  options,
  results,
}: {
  options: LoopOptions;
  results: LoopResults;
}): ReactElement {
  const {t} = useTranslation('map');
  const navigation = useNavigation();
  const {clock} = useServices();
  const {formatDistance} = useFormatter();
  const {sport, includeViewpoint} = options;
  const predictor = useRoutePredictor(sport);
  const {loops, error, pageIndex, setPageIndex, retry} = results;
  if (!loops) {
    return error ? (
      <ErrorState isCompact error={error} onRetry={retry} />
    ) : (
      <LoadingCards />
    );
  }
  const {pages, missingCards, isViewpointMissing} = loops;
  const isFirstPage = pageIndex === 0;
  const precedingCardCount = pages.slice(0, pageIndex).flat().length;

  function getTitle({label}: LoopCard, index: number): string {
    return isFirstPage
      ? t(`cards.labels.${label ?? 'plain'}`)
      : t('cards.numbered', {number: precedingCardCount + index + 1});
  }

  function explainMissingCard({label, reason}: MissingCard): string {
    const values = {label: t(`cards.labels.${label}`)};
    if (reason === 'duplicate') {
      return t('cards.duplicate', values);
    }
    return includeViewpoint && !isViewpointMissing
      ? t('cards.missingAtSunset', values)
      : t(`cards.missing.${label}`);
  }

  function previewLoop({id, label, path}: LoopCard): void {
    const name = t(`cards.routeNames.${label ?? 'plain'}`, {
      distance: toText(formatDistance(path.distanceM)),
    });
    navigation.navigate('RoutePreview', {
      isSunsetPlanned: includeViewpoint,
      route: {
        ...path,
        id,
        name,
        sport,
        routeType: 'loop',
        createdAtMs: clock.getNowMs(),
      },
    });
  }

  return (
    <View className="gap-1.5">
      {isViewpointMissing && <Note text={t('planner.noViewpoint')} />}
      {pages[pageIndex].map((card, index) => (
        <LoopCardRow
          key={card.id}
          card={card}
          title={getTitle(card, index)}
          prediction={predictor.predict(card.path)}
          sunsetPlan={includeViewpoint ? predictor.planSunset(card.path) : null}
          onPress={() => previewLoop(card)}
        />
      ))}
      {isFirstPage &&
        missingCards.map(missingCard => (
          <Note
            key={missingCard.label}
            text={explainMissingCard(missingCard)}
          />
        ))}
      <View className="flex-row flex-wrap gap-1.5">
        {!isFirstPage && (
          <Button
            variant="secondary"
            className="grow"
            icon={ChevronLeft}
            label={t('planner.previousLoops')}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        )}
        {pageIndex < pages.length - 1 && (
          <Button
            variant="secondary"
            className="grow"
            icon={Shuffle}
            label={t('planner.otherLoops')}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
      </View>
    </View>
  );
}
