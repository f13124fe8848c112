import {StackActions, useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import IterationCw from 'lucide-react-native/icons/iteration-cw';
import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {RouteNameDialog} from '../../../components/map/RouteNameDialog';
import {Text} from '../../../components/Text';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useFormatter} from '../../../hooks/useFormatter';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import {
  isDraftClosed,
  isSegmentResolved,
} from '../../../lib/drawing/routeDraft';
import {FREE_DRAWN_ROUTE_COUNT} from '../../../lib/entitlement/featureAccess';
import {toText} from '../../../lib/format/quantity';
import {selectFeatureAccess} from '../../../store/entitlement/entitlementSelectors';
import {
  selectRouteDraft,
  selectRouteDraftDistanceM,
} from '../../../store/routeDraft/routeDraftSelectors';
import {
  addWaypoint,
  saveRouteDraft,
} from '../../../store/routeDraft/routeDraftThunks';
import {useCountDrawnRoutesQuery} from '../../../store/routes/routesApi';

export function DraftActions(): ReactElement {
  const {t} = useTranslation(['drawing', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const {formatDistance} = useFormatter();
  const draft = useAppSelector(selectRouteDraft);
  const distanceM = useAppSelector(selectRouteDraftDistanceM);
  const {unlimitedDrawnRoutes} = useAppSelector(selectFeatureAccess);
  const {data: drawnRouteCount = 0} = useCountDrawnRoutesQuery();
  const [isNaming, setIsNaming] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isLocked =
    !unlimitedDrawnRoutes && drawnRouteCount >= FREE_DRAWN_ROUTE_COUNT;

  const openNameDialog = (): void => setIsNaming(true);
  const openUpgrade = (): void =>
    requirePremium('unlimitedDrawnRoutes', openNameDialog);

  async function save(name: string): Promise<void> {
    setIsSaving(true);
    setHasSaveFailed(false);
    try {
      const {result, routeId} = await dispatch(saveRouteDraft(name));
      setIsNaming(false);
      if (result === 'saved') {
        navigation.dispatch(StackActions.replace('RoutePreview', {routeId}));
      } else {
        openUpgrade();
      }
    } catch {
      setHasSaveFailed(true);
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant="secondary"
          icon={IterationCw}
          label={t('actions.closeLoop')}
          isDisabled={draft.segments.length === 0 || isDraftClosed(draft)}
          onPress={() => draft.start && dispatch(addWaypoint(draft.start))}
        />
        <Button
          className="grow"
          icon={isLocked ? Lock : Check}
          label={t('common:actions.save')}
          isDisabled={
            distanceM === 0 || !draft.segments.every(isSegmentResolved)
          }
          onPress={isLocked ? openUpgrade : openNameDialog}
        />
      </View>
      {isLocked && (
        <Text variant="caption" tone="muted" className="text-center">
          {t('locked')}
        </Text>
      )}
      {isNaming && (
        <RouteNameDialog
          title={t('saveDialog.title')}
          initialName={t(`saveDialog.defaultNames.${draft.sport}`, {
            distance: toText(formatDistance(distanceM)),
          })}
          isSaving={isSaving}
          hasSaveFailed={hasSaveFailed}
          onSave={save}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
