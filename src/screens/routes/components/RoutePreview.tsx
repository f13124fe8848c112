import Bookmark from 'lucide-react-native/icons/bookmark';
import Navigation from 'lucide-react-native/icons/navigation';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {MapSheet} from '../../../components/map/MapSheet';
import {MapStatusBar} from '../../../components/map/MapStatusBar';
import {useMapSheetLayout} from '../../../components/map/useMapSheetLayout';
import {ScreenHeader} from '../../../components/StackScreen';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/ToastHost';
import {FLOATING_SHADOW, SCREEN_GUTTER} from '../../../constants/layout';
import {useRoutePredictor} from '../../../hooks/useRoutePredictor';
import {useScreenInsets} from '../../../hooks/useScreenInsets';
import {reversePath} from '../../../lib/routes/reversePath';
import type {Route} from '../../../models/route';
import {useSaveRouteMutation} from '../../../store/routes/routesApi';
import {useStartGuidance} from '../../guidance/useStartGuidance';
import {ElevationCard} from './ElevationCard';
import {RouteActions} from './RouteActions';
import {RouteMap} from './RouteMap';
import {RoutePoisCard} from './RoutePoisCard';
import {RouteSummaryCard} from './RouteSummaryCard';
import {SunsetCard} from './SunsetCard';
import {SurfaceCard} from './SurfaceCard';

const PREVIEW_SHEET_RATIO = 0.54;

interface RoutePreviewProps {
  route: Route;
  isSaved: boolean;
  /** Puts the sunset timing before the other details. */
  isSunsetPlanned?: boolean;
}

/** Reversing changes what is shown, shared and navigated. It never changes a route that is already saved. */
export function RoutePreview({
  route: forwardRoute,
  isSaved,
  isSunsetPlanned = false,
}: RoutePreviewProps): ReactElement {
  const {t} = useTranslation(['routes', 'common']);
  const insets = useScreenInsets();
  const sheetLayout = useMapSheetLayout(PREVIEW_SHEET_RATIO);
  const startGuidance = useStartGuidance();
  const [saveRoute, saving] = useSaveRouteMutation();
  const [footerHeight, setFooterHeight] = useState(0);
  // Holds the line that was reversed: once the reversed route is saved, it is the forward one.
  const [reversedPolyline, setReversedPolyline] = useState<string | null>(null);
  const isReversed = reversedPolyline === forwardRoute.polyline;
  const route = useMemo(
    () => (isReversed ? reversePath(forwardRoute) : forwardRoute),
    [forwardRoute, isReversed],
  );
  const predictor = useRoutePredictor(route.sport);
  const prediction = predictor.predict(route);
  const sunsetPlan = predictor.planSunset(route);

  async function handleSave(): Promise<void> {
    const isStored = (await saveRoute(route)).data === 'saved';
    showToast(
      isStored ? 'success' : 'error',
      t(isStored ? 'preview.saved' : 'common:errors.saveFailed'),
    );
  }

  const sunsetCard = sunsetPlan && (
    <SunsetCard
      plan={sunsetPlan}
      routeName={route.name}
      onReminderSet={() => !isSaved && handleSave()}
    />
  );
  const subtitleParts = [
    t(`common:sports.${route.sport}`),
    t(`routeTypes.${route.routeType}`),
    isReversed && t('preview.reversed'),
  ];
  return (
    <View className="flex-1 overflow-hidden bg-screen">
      <MapStatusBar />
      <RouteMap path={route} coveredHeight={sheetLayout.coveredHeight} />
      <View
        className="absolute inset-x-3 rounded-card"
        style={[FLOATING_SHADOW, {top: insets.top}]}>
        <ScreenHeader
          title={route.name}
          subtitle={subtitleParts.filter(Boolean).join(' · ')}
        />
      </View>
      <MapSheet
        layout={sheetLayout}
        surface="screen"
        bottomInset={footerHeight + SCREEN_GUTTER}>
        <View className="gap-2.5">
          <RouteSummaryCard route={route} prediction={prediction}>
            {isReversed && route.sport === 'ride' && (
              <Text variant="caption" tone="warning">
                {t('preview.oneWayWarning')}
              </Text>
            )}
            <RouteActions
              route={route}
              isSaved={isSaved}
              onReverse={() =>
                setReversedPolyline(isReversed ? null : forwardRoute.polyline)
              }
            />
          </RouteSummaryCard>
          {isSunsetPlanned && sunsetCard}
          <ElevationCard path={route} />
          <SurfaceCard path={route} />
          <RoutePoisCard path={route} />
          {!isSunsetPlanned && sunsetCard}
        </View>
      </MapSheet>
      <View
        className="absolute inset-x-0 bottom-0 flex-row flex-wrap gap-2 border-t border-track bg-card px-3 pt-2.5"
        style={{paddingBottom: insets.bottom}}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
        {!isSaved && (
          <Button
            variant="secondary"
            className="grow"
            icon={Bookmark}
            label={t('common:actions.save')}
            isLoading={saving.isLoading}
            onPress={handleSave}
          />
        )}
        <Button
          className="grow-[3]"
          icon={Navigation}
          label={t('preview.navigate')}
          onPress={() =>
            startGuidance(
              route,
              prediction.durationS && route.distanceM / prediction.durationS,
            )
          }
        />
      </View>
    </View>
  );
}
