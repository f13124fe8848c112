import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CardHeader} from '../../../components/Card';
import {ToggleChip} from '../../../components/Chip';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {formatStopwatch, toText} from '../../../lib/format/quantity';
import {formatPoolLength} from '../../../lib/workouts/poolLength';
import type {Segment} from '../../../lib/workouts/segments';
import type {SegmentType} from '../segmentColumns';
import {useProfileSeries, type ProfileSeries} from '../useProfileSeries';
import type {AnalyzedWorkout} from '../useWorkout';
import {useWorkoutFormatter} from '../workoutFormatter';
import {ProfileChart} from './ProfileChart';
import {SegmentTable} from './SegmentTable';

const SEGMENT_TYPES: SegmentType[] = ['splits', 'laps', 'lengths'];

/** The charts above the splits, laps or lengths. Renders nothing for a workout that has neither. */
export function AnalysisCard({
  workout: {analysis, record},
}: {
  workout: AnalyzedWorkout;
}): ReactElement | null {
  const {t} = useTranslation('workouts');
  const formatter = useWorkoutFormatter();
  const allSeries = useProfileSeries(analysis.profile, record.sport);
  const [requestedField, setRequestedField] = useState<
    ProfileSeries['field'] | null
  >(null);
  const [requestedType, setRequestedType] = useState<SegmentType | null>(null);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const segmentsByType: Record<SegmentType, Segment[]> = record.poolLengthM
    ? {splits: [], laps: [], lengths: analysis.laps}
    : {splits: analysis.splits, laps: analysis.laps, lengths: []};
  const types = SEGMENT_TYPES.filter(
    candidate => segmentsByType[candidate].length > 0,
  );
  const type =
    types.find(candidate => candidate === requestedType) ?? types.at(0);
  const series =
    allSeries.find(candidate => candidate.field === requestedField) ??
    allSeries.at(0);
  const selectedSegment =
    type && selectedIndex !== null
      ? segmentsByType[type].at(selectedIndex)
      : undefined;

  function getSubtitle(): string | undefined {
    if (type && selectedSegment && selectedIndex !== null) {
      const {durationS, distanceM} = selectedSegment;
      const name = t(`segments.names.${type}`, {number: selectedIndex + 1});
      const duration = formatStopwatch(durationS);
      return distanceM === null
        ? `${name} · ${duration}`
        : t('segments.selection', {
            name,
            duration,
            distance: toText(
              formatter.formatSportDistance(distanceM, record.sport),
            ),
          });
    }
    if (type === 'lengths') {
      return t('segments.poolLengths', {
        count: analysis.laps.length,
        length: toText(formatPoolLength(record.poolLengthM ?? 0)),
      });
    }
    return type && series ? t('segments.hint') : undefined;
  }

  function selectType(nextType: SegmentType): void {
    setRequestedType(nextType);
    setSelectedIndex(null);
  }

  const title = type ? t(`segments.${type}`) : series?.name;
  if (title === undefined) {
    return null;
  }

  return (
    <Card>
      <CardHeader
        title={title}
        subtitle={getSubtitle()}
        metricKey={type ? 'splits' : 'heartRate'}
      />
      {series && allSeries.length > 1 && (
        <SegmentedControl
          isInset
          options={allSeries.map(({field, name}) => ({
            value: field,
            label: name,
          }))}
          value={series.field}
          onChange={setRequestedField}
        />
      )}
      {series && (
        <ProfileChart
          profile={analysis.profile}
          series={series}
          highlightedSegment={selectedSegment}
        />
      )}
      {types.length > 1 && (
        <View className="-my-2 flex-row gap-1.5">
          {types.map(option => (
            <ToggleChip
              key={option}
              label={t(`segments.${option}`)}
              isSelected={option === type}
              onPress={() => selectType(option)}
            />
          ))}
        </View>
      )}
      {type && (
        <SegmentTable
          key={type}
          type={type}
          segments={segmentsByType[type]}
          sport={record.sport}
          splitM={analysis.splitM}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
    </Card>
  );
}
