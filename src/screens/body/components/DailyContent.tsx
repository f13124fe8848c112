import type {ReactElement} from 'react';
import {ErrorState} from '../../../components/states/ErrorState';
import {SkeletonCard} from '../../../components/states/Skeleton';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useHealthRefetch} from '../../../hooks/useHealthRefetch';
import type {DateRange, LocalDate} from '../../../models/localDate';
import {useListDailyMetricsQuery} from '../../../store/health/healthApi';
import {SleepSection} from '../../sleep/SleepSection';
import {StressSection} from '../../stress/StressSection';
import {HAS_SECTION_DATA, type DailySection} from '../dailySections';
import {DayStrip, getStripInputRange} from './DayStrip';

interface DailyContentProps {
  section: DailySection;
  date: LocalDate;
  limits: DateRange;
  onSelectDate: (date: LocalDate) => void;
}

/** The day strip, and the selected date's sleep or stress. */
export function DailyContent({
  section,
  date,
  limits,
  onSelectDate,
}: DailyContentProps): ReactElement {
  const {currentData: days, error} = useListDailyMetricsQuery(
    getStripInputRange(date, limits.endDate),
  );
  const refetchHealth = useHealthRefetch();
  const isImporting = useAppSelector(
    state => state.healthSync.importProgress !== null,
  );
  const datesWithData = (days ?? [])
    .filter(HAS_SECTION_DATA[section])
    .map(day => day.date);

  function renderSection(): ReactElement {
    if (error) {
      return <ErrorState error={error} onRetry={refetchHealth} />;
    }
    if (!days || (isImporting && days.length === 0)) {
      return (
        <>
          <SkeletonCard height={260} />
          <SkeletonCard />
        </>
      );
    }
    const Section = section === 'sleep' ? SleepSection : StressSection;
    return (
      <Section
        day={days.find(day => day.date === date)}
        days={days}
        previousDate={datesWithData
          .filter(otherDate => otherDate < date)
          .at(-1)}
        onSelectDate={onSelectDate}
      />
    );
  }

  return (
    <>
      <DayStrip
        selectedDate={date}
        limits={limits}
        datesWithData={new Set(datesWithData)}
        onSelect={onSelectDate}
      />
      {renderSection()}
    </>
  );
}
