import {createWorkoutSummary} from '../../../test/fixtures/workoutRecords';
import {listItemsByMonth, listWeeklyTotals} from './workoutList';

const summaries = ['2026-05-10', '2026-05-04', '2026-05-03', '2025-05-20'].map(
  date => createWorkoutSummary({date}),
);

describe('listItemsByMonth', () => {
  it('keeps the same month of two years apart', () => {
    expect(listItemsByMonth(summaries).map(item => item.key)).toEqual([
      '2026-05',
      'workout-2026-05-10',
      'workout-2026-05-04',
      'workout-2026-05-03',
      '2025-05',
      'workout-2025-05-20',
    ]);
  });

  it('totals each month', () => {
    expect(listItemsByMonth(summaries)[0].totals).toEqual({
      workoutCount: 3,
      distanceM: 15_000,
      movingDurationS: 5400,
      elevationGainM: 0,
    });
  });
});

describe('listWeeklyTotals', () => {
  it('counts 7-day periods back from today, with empty periods', () => {
    expect(
      listWeeklyTotals(summaries, '2026-05-10', 3).map(week => [
        week.endDate,
        week.workoutCount,
      ]),
    ).toEqual([
      ['2026-04-26', 0],
      ['2026-05-03', 1],
      ['2026-05-10', 2],
    ]);
  });
});
