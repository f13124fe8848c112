import Hand from 'lucide-react-native/icons/hand';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmDialog} from '../../components/Dialog';
import {IconButton} from '../../components/IconButton';
import {MapOverlayLayout} from '../../components/map/MapOverlayLayout';
import {MapPanel} from '../../components/map/MapPanel';
import {ScreenHeader} from '../../components/StackScreen';
import {showToast} from '../../components/ToastHost';
import {FLOATING_SHADOW} from '../../constants/layout';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useUserPosition} from '../../hooks/useUserPosition';
import {
  isDraftClosed,
  isSegmentResolved,
  type RouteDraft,
} from '../../lib/drawing/routeDraft';
import type {RootScreenProps} from '../../navigation/routeParams';
import type {MapViewHandle} from '../../services/mapView';
import {selectRouteDraft} from '../../store/routeDraft/routeDraftSelectors';
import {
  draftCleared,
  lastEditUndone,
} from '../../store/routeDraft/routeDraftSlice';
import {DraftActions} from './components/DraftActions';
import {DraftStats} from './components/DraftStats';
import {DrawingIntro} from './components/DrawingIntro';
import {DRAWING_ZOOM, DrawingMap} from './components/DrawingMap';
import {SnapFailureNotice} from './components/SnapFailureNotice';

function getDraftPhase(
  draft: RouteDraft,
): 'empty' | 'started' | 'snapping' | 'closed' | 'drawing' {
  if (draft.segments.length === 0) {
    return draft.start ? 'started' : 'empty';
  }
  if (draft.segments.some(segment => segment.type === 'pending')) {
    return 'snapping';
  }
  return isDraftClosed(draft) && draft.segments.every(isSegmentResolved)
    ? 'closed'
    : 'drawing';
}

function DraftPanel({draft}: {draft: RouteDraft}): ReactElement {
  const failedSegment = draft.segments.find(
    segment => segment.type === 'failed',
  );
  return (
    <MapPanel>
      {/* Both contents have this height, because a change of padding shifts the map under the finger. */}
      <View className="min-h-[118px] justify-between gap-3">
        {draft.start ? (
          <>
            <DraftStats />
            {failedSegment ? (
              <SnapFailureNotice failure={failedSegment.failure} />
            ) : (
              <DraftActions />
            )}
          </>
        ) : (
          <DrawingIntro />
        )}
      </View>
    </MapPanel>
  );
}

export function DrawRouteScreen({
  route: {params},
}: RootScreenProps<'DrawRoute'>): ReactElement {
  const {t} = useTranslation('drawing');
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectRouteDraft);
  const {position, requestPosition} = useUserPosition();
  const mapRef = useRef<MapViewHandle>(null);
  const [isFreehandEnabled, setIsFreehandEnabled] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function showUserPosition(): Promise<void> {
    const center = await requestPosition();
    if (center) {
      mapRef.current?.moveCamera({center, zoom: DRAWING_ZOOM});
    } else {
      showToast('info', t('notices.noPosition'));
    }
  }

  function toggleFreehand(): void {
    showToast(
      'info',
      t(isFreehandEnabled ? 'actions.moveTool' : 'actions.drawTool'),
    );
    setIsFreehandEnabled(!isFreehandEnabled);
  }

  function discardDraft(): void {
    dispatch(draftCleared());
    setIsConfirmingDiscard(false);
  }

  return (
    <>
      <MapOverlayLayout
        renderMap={padding => (
          <DrawingMap
            mapRef={mapRef}
            padding={padding}
            requestedCenter={params?.center}
            userPosition={position}
            isFreehandEnabled={isFreehandEnabled}
          />
        )}
        header={
          <View className="rounded-card" style={FLOATING_SHADOW}>
            <ScreenHeader
              title={t('title')}
              subtitle={t(`subtitles.${getDraftPhase(draft)}`)}
              trailing={
                draft.segments.length > 0 && (
                  <IconButton
                    icon={Trash2}
                    variant="inset"
                    accessibilityLabel={t('actions.discard')}
                    onPress={() => setIsConfirmingDiscard(true)}
                  />
                )
              }
            />
          </View>
        }
        buttons={
          <>
            <IconButton
              variant="floating"
              icon={LocateFixed}
              accessibilityLabel={t('actions.locate')}
              onPress={showUserPosition}
            />
            <IconButton
              variant="floating"
              icon={isFreehandEnabled ? Hand : PencilLine}
              accessibilityLabel={t(
                isFreehandEnabled ? 'actions.moveTool' : 'actions.drawTool',
              )}
              onPress={toggleFreehand}
            />
            <IconButton
              variant="floating"
              icon={Undo2}
              accessibilityLabel={t('actions.undo')}
              isDisabled={!draft.start}
              onPress={() => dispatch(lastEditUndone())}
            />
          </>
        }
        footer={<DraftPanel draft={draft} />}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('discardDialog.title')}
          body={t('discardDialog.body')}
          confirmLabel={t('discardDialog.confirm')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
