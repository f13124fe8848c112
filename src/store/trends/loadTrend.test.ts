import {addDays, getTrailingRange} from '../../lib/time/localDate';
import {buildTrend} from '../../lib/trends/buildTrend';
import {TREND_METRICS} from '../../lib/trends/trendMetrics';
import {appendTrendSamples} from '../../lib/trends/trendSamples';
import {loadTrend, TREND_PAGE_DAY_COUNT} from './loadTrend';

const END_DATE = '2027-01-12';
const RANGE = getTrailingRange(END_DATE, 900);
const DAYS = Array.from({length: 1_000}, (_, index) => ({
  date: addDays(END_DATE, index - 999),
  sleepScore: index % 9 === 0 ? null : (index * 37) % 100,
}));

function createHistory() {
  const pageLengths = [];
  return {
    pageLengths,
    async listDailyMetrics({startDate, endDate}) {
      const days = DAYS.filter(
        ({date}) => date >= startDate && date <= endDate,
      );
      pageLengths.push(days.length);
      return days;
    },
  };
}

test('a trend loaded in pages equals one built in a single pass', async () => {
  const samples = [];
  appendTrendSamples(samples, DAYS, TREND_METRICS.sleepScore);

  expect(await loadTrend(createHistory(), 'sleepScore', RANGE)).toEqual(
    buildTrend(samples, 'sleepScore', RANGE),
  );
});

test('no read returns more than one page', async () => {
  const history = createHistory();

  await loadTrend(history, 'sleepScore', RANGE);

  expect(Math.max(...history.pageLengths)).toBe(TREND_PAGE_DAY_COUNT);
});
