import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionFootnote} from '../../components/SectionTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StackScreen} from '../../components/StackScreen';
import {NoticeCard} from '../../components/states/NoticeCard';
import {useFormatter} from '../../hooks/useFormatter';
import {describeRange, isShownAsPace} from '../../lib/watch/targetRanges';
import {
  TARGET_RANGE_TYPES,
  type RangeBounds,
  type TargetRangeSetting,
} from '../../models/watchSettings';
import type {TodayStackParams} from '../../navigation/stacks/TodayStack';
import {PreviewCard} from './components/PreviewCard';
import {RangeBoundsCard} from './components/RangeBoundsCard';
import {usePrescribedRange} from './usePrescribedRange';
import {useWatchSettings} from './useWatchSettings';

function getMidpoint({min, max}: RangeBounds): number {
  return (min + max) / 2;
}

export function TargetRangeScreen({
  route,
}: NativeStackScreenProps<TodayStackParams, 'TargetRange'>): ReactElement {
  const {t} = useTranslation(['companion', 'common']);
  const {sport} = route.params;
  const formatter = useFormatter();
  const prescribedRange = usePrescribedRange();
  const [{pages, targetRanges, isPrescribedRangeEnabled}, saveWatchSettings] =
    useWatchSettings();
  const setting = targetRanges[sport];
  const {type} = setting;

  function saveSetting(changes: Partial<TargetRangeSetting>): void {
    void saveWatchSettings({
      targetRanges: {...targetRanges, [sport]: {...setting, ...changes}},
    });
  }

  return (
    <StackScreen
      title={t('ranges.screenTitle', {sport: t(`common:sports.${sport}`)})}
      subtitle={t('ranges.title')}>
      <PreviewCard
        page={pages[0]}
        workout={{
          sport,
          speedMps: getMidpoint(setting.speed),
          heartRateBpm: getMidpoint(setting.heartRate),
        }}
        rangeText={
          type === 'none'
            ? undefined
            : describeRange(formatter, sport, type, setting[type])
        }
      />
      {isPrescribedRangeEnabled && prescribedRange?.sport === sport && (
        <NoticeCard
          icon={Target}
          title={t('ranges.prescribed.overrideTitle')}
          body={t('ranges.prescribed.overrideBody', {
            range: prescribedRange.text,
          })}
        />
      )}
      <SegmentedControl
        options={TARGET_RANGE_TYPES.map(value => ({
          value,
          label: t(
            `ranges.${value === 'speed' && isShownAsPace(sport, value) ? 'pace' : value}`,
          ),
        }))}
        value={type}
        onChange={value => saveSetting({type: value})}
      />
      {type !== 'none' && (
        <RangeBoundsCard
          key={type}
          sport={sport}
          type={type}
          bounds={setting[type]}
          onChange={bounds => saveSetting({[type]: bounds})}
        />
      )}
      <SectionFootnote>
        {t(type === 'none' ? 'ranges.offBody' : 'ranges.behavior')}
      </SectionFootnote>
    </StackScreen>
  );
}
