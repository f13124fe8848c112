import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {MetricValue, QuantityText} from '../../components/MetricValue';
import {StackScreen} from '../../components/StackScreen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/ToastHost';
import {useAppSelector} from '../../hooks/useAppStore';
import {useSettings} from '../../hooks/useSettings';
import {formatInteger} from '../../lib/format/quantity';
import {MIN_BASELINE_WORKOUT_COUNT} from '../../lib/scoring/constants';
import {getZoneRangeBpm} from '../../lib/scoring/zones';
import {
  MAXIMUM_HEART_RATE_RANGE_BPM,
  maximumHeartRateSchema,
} from '../../models/settings';
import type {HeartRateZones} from '../../models/workout';
import {selectToday} from '../../store/clock/clockSlice';
import {useListDailyMetricsQuery} from '../../store/health/healthApi';
import {ZONE_COLORS} from '../../themes/dataColors';

function ZonesCard({zones}: {zones: HeartRateZones}): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <Card>
      <CardHeader title={t('heartRate.zones')} metricKey="heartRateZones" />
      {ZONE_COLORS.map((color, zoneIndex) => {
        const {min, max} = getZoneRangeBpm(zoneIndex, zones);
        return (
          <View key={color} className="flex-row items-center gap-3">
            <View
              className="h-2.5 w-6 rounded-full"
              style={{backgroundColor: color}}
            />
            <Text className="flex-1">
              {t('heartRate.zone', {zone: zoneIndex + 1})}
            </Text>
            <QuantityText
              variant="label"
              quantity={[{value: `${min}–${max}`, unit: 'bpm'}]}
            />
          </View>
        );
      })}
    </Card>
  );
}

export function HeartRateSettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const [{maximumHeartRateBpm}, saveSettings] = useSettings();
  const today = useAppSelector(selectToday);
  const zones = useListDailyMetricsQuery({startDate: today, endDate: today})
    .data?.[0]?.zones;
  const [text, setText] = useState(maximumHeartRateBpm?.toString() ?? '');
  const [isInvalid, setIsInvalid] = useState(false);

  async function saveMaximum(bpm: number | null): Promise<void> {
    if (await saveSettings({maximumHeartRateBpm: bpm})) {
      setText(bpm?.toString() ?? '');
      showToast('success', t('heartRate.saved'));
    }
  }

  function submitText(): void {
    const parsed = maximumHeartRateSchema.safeParse(Number(text));
    setIsInvalid(!parsed.success);
    if (parsed.success) {
      void saveMaximum(parsed.data);
    }
  }

  return (
    <StackScreen title={t('heartRate.title')}>
      <Card>
        <MetricValue
          metricKey="heartRateZones"
          variant="display"
          quantity={formatInteger(
            maximumHeartRateBpm ?? zones?.maximumBpm ?? null,
            'bpm',
          )}
          label={t(
            maximumHeartRateBpm === null
              ? 'heartRate.observed'
              : 'heartRate.own',
          )}
        />
        <Text variant="caption" tone="muted">
          {t(
            zones || maximumHeartRateBpm !== null
              ? 'heartRate.body'
              : 'heartRate.learningBody',
            {totalCount: MIN_BASELINE_WORKOUT_COUNT},
          )}
        </Text>
        <TextField
          label={t('heartRate.field')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
          inputMode="numeric"
          maxLength={3}
          error={
            isInvalid
              ? t('heartRate.invalid', MAXIMUM_HEART_RATE_RANGE_BPM)
              : undefined
          }
        />
        <Button label={t('common:actions.save')} onPress={submitText} />
        {maximumHeartRateBpm !== null && (
          <Button
            variant="plain"
            label={t('heartRate.reset')}
            onPress={() => saveMaximum(null)}
          />
        )}
      </Card>
      {zones && <ZonesCard zones={zones} />}
    </StackScreen>
  );
}
