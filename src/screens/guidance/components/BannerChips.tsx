import lowerFirst from 'lodash/lowerFirst';
import Check from 'lucide-react-native/icons/check';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import type {GuidanceDisplay} from '../../../lib/guidance/getGuidanceDisplay';
import {useIsBackOnRoute} from '../useIsBackOnRoute';
import type {SignalProblem} from '../useSignalProblem';
import {MANEUVER_ICONS} from './maneuverIcons';

interface BannerChipsProps {
  display: GuidanceDisplay;
  signalProblem: SignalProblem | null;
}

/** Secondary messages under the banner. */
export function BannerChips({
  display: {status, next},
  signalProblem,
}: BannerChipsProps): ReactElement {
  const {t} = useTranslation('guidance');

  const isBackOnRoute = useIsBackOnRoute(status);
  const following = status === 'onRoute' ? next.followingManeuver : null;
  return (
    <View
      pointerEvents="none"
      aria-live="polite"
      className="flex-row flex-wrap gap-2">
      {isBackOnRoute && (
        <Chip
          size="large"
          tone="positive"
          icon={Check}
          label={t('notices.backOnRoute')}
        />
      )}
      {following && (
        <Chip
          size="large"
          icon={MANEUVER_ICONS[following.type]}
          label={t('banner.then', {
            instruction: lowerFirst(t(`maneuvers.${following.type}`)),
          })}
        />
      )}
      {signalProblem && (
        <Chip
          size="large"
          tone="warning"
          icon={SatelliteDish}
          label={t(`signal.${signalProblem}`)}
        />
      )}
    </View>
  );
}
