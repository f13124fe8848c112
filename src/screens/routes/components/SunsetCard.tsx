import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card, CardHeader} from '../../../components/Card';
import {MetricValue} from '../../../components/MetricValue';
import {Text} from '../../../components/Text';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatter} from '../../../hooks/useFormatter';
import type {SunsetPlan, SunsetSchedule} from '../../../lib/loops/sunset';
import {useServices} from '../../../services/ServicesContext';
import {selectClock} from '../../../store/clock/clockSlice';
import {getReminderTimeMs} from '../../../store/loops/sunsetReminder';
import {useTheme} from '../../../themes/ThemeProvider';
import {useSunsetReminder} from '../useSunsetReminder';

interface SunsetCardProps<Plan> {
  plan: Plan;
  routeName: string;
  /** Called once a reminder is set, so that its route is still there when it fires. */
  onReminderSet: () => void;
}

function SunsetScheduleCard({
  plan,
  routeName,
  onReminderSet,
}: SunsetCardProps<SunsetSchedule>): ReactElement {
  const {t} = useTranslation('routes');
  const {colors} = useTheme();
  const {clock} = useServices();
  const formatter = useFormatter();
  const {nowMs} = useAppSelector(selectClock);
  const formatTime = (timeMs: number): string =>
    formatter.formatTime(timeMs, clock.getUtcOffsetMin(timeMs));
  const {departureMs, sunsetMs, returnMs} = plan;
  const viewpoint = plan.viewpoint.name ?? t('sunset.unnamedViewpoint');
  const reminderTimeMs = getReminderTimeMs(departureMs);
  const reminder = useSunsetReminder(
    {
      title: t('sunset.reminderTitle', {time: formatTime(departureMs)}),
      body: t('sunset.reminderBody', {
        routeName,
        viewpoint,
        time: formatTime(sunsetMs),
      }),
    },
    departureMs,
    onReminderSet,
  );
  return (
    <Card>
      <CardHeader
        title={t(
          plan.isTomorrow ? 'sunset.titleTomorrow' : 'sunset.titleToday',
        )}
        subtitle={t('sunset.from', {viewpoint})}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <MetricValue
          metricKey="sunsetDeparture"
          tone="accent"
          label={t('sunset.departure')}
          quantity={[{value: formatTime(departureMs)}]}
        />
        <MetricValue
          metricKey="sunsetDeparture"
          label={t('sunset.sunset')}
          quantity={[{value: formatTime(sunsetMs)}]}
        />
        <MetricValue
          metricKey="sunsetDeparture"
          label={t('sunset.return')}
          quantity={[{value: formatTime(returnMs)}]}
        />
      </View>
      {plan.isReturnAfterDark && (
        <View className="flex-row items-center gap-2 rounded-inner bg-warning-tint px-3 py-2">
          <Flashlight size={16} color={colors.warning} />
          <Text variant="captionStrong" tone="warning" className="flex-1">
            {t('sunset.darkWarning')}
          </Text>
        </View>
      )}
      {reminder.status === 'denied' && (
        <Text role="alert" variant="caption" tone="muted">
          {t('sunset.reminderDenied')}
        </Text>
      )}
      {reminderTimeMs > nowMs && (
        <Button
          variant="secondary"
          icon={reminder.status === 'scheduled' ? BellOff : Bell}
          label={t(`sunset.reminderActions.${reminder.status}`, {
            time: formatTime(reminderTimeMs),
          })}
          onPress={reminder.handlePress}
        />
      )}
    </Card>
  );
}

export function SunsetCard({
  plan,
  ...props
}: SunsetCardProps<SunsetPlan>): ReactElement {
  const {t} = useTranslation('routes');
  if (plan.status === 'scheduled') {
    return <SunsetScheduleCard plan={plan} {...props} />;
  }
  return (
    <Card>
      <CardHeader
        title={t('sunset.sunset')}
        subtitle={t(`sunset.${plan.status}`)}
      />
    </Card>
  );
}
