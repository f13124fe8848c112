import {addDays} from '../time/localDate';
import {getStageBaseline} from './stageBaselines';

test('a stage baseline uses earlier staged nights of the same source only', () => {
  const days = [
    {night: {source: 'ring', stageTotalsMin: {deep: 10}}},
    {night: {source: 'watch', stageTotalsMin: null}},
    {night: {source: 'watch', stageTotalsMin: {deep: 60}}},
    {night: {source: 'watch', stageTotalsMin: {deep: 80}}},
    {night: {source: 'watch', stageTotalsMin: {deep: 200}}},
  ].map((day, index) => ({...day, date: addDays('2027-01-01', index)}));
  expect(getStageBaseline(days, days[3], 'deep')).toMatchObject({
    mean: 70,
    sampleCount: 2,
    status: 'learning',
  });
});
