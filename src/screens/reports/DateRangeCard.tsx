import isEqual from 'lodash/isEqual';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SegmentedControl} from '../../components/SegmentedControl';
import {getTrailingRange} from '../../lib/time/localDate';
import type {DateRange, LocalDate} from '../../models/localDate';
import {useServices} from '../../services/ServicesContext';

const PRESET_DAY_COUNTS = [7, 30, 90];

interface DateRangeCardProps {
  range: DateRange;
  today: LocalDate;
  onChange: (range: DateRange) => void;
}

/** Moving one end past the other moves both, so the range is never reversed. */
export function DateRangeCard({
  range,
  today,
  onChange,
}: DateRangeCardProps): ReactElement {
  const {t} = useTranslation('exports');
  const {DatePicker} = useServices().components;
  const {startDate, endDate} = range;
  const selectedDayCount = PRESET_DAY_COUNTS.find(dayCount =>
    isEqual(range, getTrailingRange(today, dayCount)),
  );
  return (
    <Card>
      <SegmentedControl
        isInset
        options={PRESET_DAY_COUNTS.map(dayCount => ({
          value: String(dayCount),
          label: t('report.dayCount', {dayCount}),
        }))}
        value={String(selectedDayCount)}
        onChange={dayCount =>
          onChange(getTrailingRange(today, Number(dayCount)))
        }
      />
      <View className="-my-2">
        <ListRow
          title={t('report.from')}
          trailing={
            <DatePicker
              accessibilityLabel={t('report.from')}
              value={startDate}
              maximumDate={today}
              onChange={date =>
                onChange({
                  startDate: date,
                  endDate: date > endDate ? date : endDate,
                })
              }
            />
          }
        />
        <ListRow
          title={t('report.to')}
          trailing={
            <DatePicker
              accessibilityLabel={t('report.to')}
              value={endDate}
              maximumDate={today}
              onChange={date =>
                onChange({
                  startDate: date < startDate ? date : startDate,
                  endDate: date,
                })
              }
            />
          }
        />
      </View>
    </Card>
  );
}
