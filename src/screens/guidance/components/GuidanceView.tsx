import {useKeepAwake} from 'expo-keep-awake';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RouteIcon from 'lucide-react-native/icons/route';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {MapOverlayLayout} from '../../../components/map/MapOverlayLayout';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useSettings} from '../../../hooks/useSettings';
import type {GuidanceDisplay} from '../../../lib/guidance/getGuidanceDisplay';
import type {GuidancePath} from '../../../lib/guidance/guidancePath';
import type {GuidanceSession} from '../../../store/guidance/guidanceSlice';
import {useSignalProblem} from '../useSignalProblem';
import {ArrivalPanel} from './ArrivalPanel';
import {BannerChips} from './BannerChips';
import {GuidanceMap, type CameraMode} from './GuidanceMap';
import {InstructionBanner} from './InstructionBanner';
import {LocationErrorPanel} from './LocationErrorPanel';
import {ProgressPanel} from './ProgressPanel';

function KeepAwake(): null {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
}

function VoiceButton(): ReactElement {
  const {t} = useTranslation('guidance');
  const [{isVoiceGuidanceEnabled}, saveSettings] = useSettings();
  return (
    <IconButton
      variant="floating"
      icon={isVoiceGuidanceEnabled ? Volume2 : VolumeX}
      accessibilityLabel={t(
        isVoiceGuidanceEnabled ? 'actions.mute' : 'actions.unmute',
      )}
      onPress={() =>
        saveSettings({isVoiceGuidanceEnabled: !isVoiceGuidanceEnabled})
      }
    />
  );
}

export interface GuidanceViewProps {
  session: GuidanceSession;
  path: GuidancePath;
  display: GuidanceDisplay;
  onLeave: () => void;
}

export function GuidanceView({
  session,
  path,
  display,
  onLeave,
}: GuidanceViewProps): ReactElement {
  const {t} = useTranslation('guidance');
  const signalProblem = useSignalProblem();
  const reportedError = useAppSelector(state => state.guidance.locationError);
  // Phones report passing errors between good fixes; those must not replace the instruction.
  const hasRecentFix = display.position !== null && signalProblem !== 'lost';
  const locationError =
    reportedError === 'unavailable' && hasRecentFix ? null : reportedError;
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const hasArrived = display.status === 'arrived';
  const isFollowing = cameraMode === 'follow';
  const isGuiding = !hasArrived && !locationError;

  return (
    <>
      {!hasArrived && <KeepAwake />}
      <MapOverlayLayout
        renderMap={padding => (
          <GuidanceMap
            path={path}
            display={display}
            cameraMode={cameraMode}
            padding={padding}
            onUserPan={() => setCameraMode('free')}
          />
        )}
        header={
          locationError ? (
            <LocationErrorPanel error={locationError} />
          ) : (
            !hasArrived && <InstructionBanner display={display} />
          )
        }
        notices={
          isGuiding && (
            <BannerChips display={display} signalProblem={signalProblem} />
          )
        }
        buttons={
          isGuiding && (
            <>
              <VoiceButton />
              <IconButton
                variant="floating"
                icon={isFollowing ? RouteIcon : LocateFixed}
                accessibilityLabel={t(
                  isFollowing ? 'actions.overview' : 'actions.recenter',
                )}
                onPress={() =>
                  setCameraMode(isFollowing ? 'overview' : 'follow')
                }
              />
            </>
          )
        }
        footer={
          hasArrived ? (
            <ArrivalPanel session={session} onDone={onLeave} />
          ) : (
            <ProgressPanel
              display={display}
              isLoop={path.isClosed}
              onEnd={onLeave}
            />
          )
        }
      />
    </>
  );
}
