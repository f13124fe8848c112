import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {formatDate} from '../../../lib/format/formatDate';
import {formatMinutes, toText} from '../../../lib/format/quantity';
import type {WorkoutTotals} from '../../../lib/workouts/workoutList';
import type {LocalDate} from '../../../models/localDate';

export function MonthHeader({
  date,
  totals,
}: {
  date: LocalDate;
  totals: WorkoutTotals;
}): ReactElement {
  const {t} = useTranslation('workouts');
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-2 pb-2 pt-5">
      <Text role="heading" variant="heading">
        {formatDate(date, 'monthYear')}
      </Text>
      <Text variant="caption" tone="muted">
        {t('count', {count: totals.workoutCount})} ·{' '}
        {toText(formatMinutes(totals.movingDurationS / 60))}
      </Text>
    </View>
  );
}
