import type {LucideIcon} from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {FLOATING_SHADOW} from '../../../constants/layout';
import {useFormatter} from '../../../hooks/useFormatter';
import {toText} from '../../../lib/format/quantity';
import {
  describeDirection,
  describeManeuver,
} from '../../../lib/guidance/describeGuidance';
import type {GuidanceDisplay} from '../../../lib/guidance/getGuidanceDisplay';
import {useTheme} from '../../../themes/ThemeProvider';
import {MANEUVER_ICONS} from './maneuverIcons';

const BANNER_STYLES = {
  instruction: {className: 'bg-accent-fill', tone: 'onAccent'},
  neutral: {className: 'bg-card', tone: 'primary'},
  alert: {className: 'border-2 border-danger bg-danger-tint', tone: 'danger'},
} as const;

interface BannerProps {
  variant: keyof typeof BANNER_STYLES;
  icon: LucideIcon;
  iconRotationDeg?: number;
  title: string;
  body: string;
}

function Banner({
  variant,
  icon: Icon,
  iconRotationDeg = 0,
  title,
  body,
}: BannerProps): ReactElement {
  const {className, tone} = BANNER_STYLES[variant];
  const {colors} = useTheme();
  return (
    <View
      accessible
      role={variant === 'alert' ? 'alert' : undefined}
      className={`flex-row items-center gap-4 rounded-card px-4 py-3.5 ${className}`}
      style={FLOATING_SHADOW}>
      <View style={{transform: [{rotate: `${iconRotationDeg}deg`}]}}>
        <Icon size={48} strokeWidth={2.2} color={colors[tone]} />
      </View>
      <View className="flex-1">
        {/* The size is fixed: it is already the largest text in the app, and the map needs the space. */}
        <Text
          variant="display"
          tone={tone}
          allowFontScaling={false}
          numberOfLines={1}
          style={{fontSize: 36, lineHeight: 42}}>
          {title}
        </Text>
        <Text variant="heading" tone={tone} numberOfLines={3}>
          {body}
        </Text>
      </View>
    </View>
  );
}

export function InstructionBanner({
  display,
}: {
  display: GuidanceDisplay;
}): ReactElement {
  const {t} = useTranslation('guidance');
  const {formatNearbyDistance} = useFormatter();
  const {status, position, courseDeg, next, returnLeg} = display;

  if (!position) {
    return (
      <Banner
        variant="neutral"
        icon={SatelliteDish}
        title={t('banner.locatingTitle')}
        body={t('banner.locatingBody')}
      />
    );
  }
  if (returnLeg) {
    const distance = toText(formatNearbyDistance(returnLeg.distanceM));
    const direction = describeDirection(t, returnLeg.bearingDeg, courseDeg);
    const arrow = {
      icon: ArrowUp,
      iconRotationDeg: returnLeg.bearingDeg - (courseDeg ?? 0),
    };
    return status === 'offRoute' ? (
      <Banner
        variant="alert"
        {...arrow}
        title={t('banner.offRouteTitle')}
        body={t('banner.offRouteBody', {distance, direction})}
      />
    ) : (
      <Banner
        variant="instruction"
        {...arrow}
        title={distance}
        body={t('banner.approaching', {direction})}
      />
    );
  }
  return (
    <Banner
      variant="instruction"
      icon={next.maneuver ? MANEUVER_ICONS[next.maneuver.type] : Flag}
      title={toText(formatNearbyDistance(next.distanceM))}
      body={
        next.maneuver ? describeManeuver(t, next.maneuver) : t('banner.finish')
      }
    />
  );
}
