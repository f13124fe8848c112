import {createWorkoutSummary} from '../../../test/fixtures/workoutRecords';
import {findPersonalBests, listWorkoutBests} from './personalBests';

function createRun(date, durationS) {
  return createWorkoutSummary({
    date,
    bestEfforts: [{distanceM: 5000, durationS}],
  });
}

function findResult(workouts, category, firstVisibleDate = null) {
  return findPersonalBests(workouts, firstVisibleDate).find(
    best => best.category === category,
  )?.result;
}

describe('findPersonalBests', () => {
  it('picks the fastest time', () => {
    const workouts = [
      createRun('2026-03-01', 1500),
      createRun('2026-02-01', 1400),
      createRun('2026-01-01', 1600),
    ];
    expect(findResult(workouts, '5km')).toEqual({
      workoutId: 'workout-2026-02-01',
      date: '2026-02-01',
      value: 1400,
    });
  });

  it('gives a tie to the earlier workout', () => {
    expect(
      findResult(
        [createRun('2026-03-01', 1500), createRun('2026-02-01', 1500)],
        '5km',
      ).date,
    ).toBe('2026-02-01');
  });

  it('locks a hidden best and does not pass it to a slower workout', () => {
    expect(
      findResult(
        [createRun('2026-03-01', 1500), createRun('2024-02-01', 1400)],
        '5km',
        '2025-06-01',
      ),
    ).toBeNull();
  });

  it('shows a best on the first visible date', () => {
    expect(
      findResult([createRun('2025-06-01', 1400)], '5km', '2025-06-01').value,
    ).toBe(1400);
  });

  it('ranks each sport on its own', () => {
    const bests = findPersonalBests([
      createWorkoutSummary({distanceM: 8000}),
      createWorkoutSummary({sport: 'ride', distanceM: 15_000}),
    ]);
    expect(bests.map(best => [best.sport, best.result.value])).toEqual([
      ['run', 8000],
      ['ride', 15_000],
    ]);
  });

  it('picks the largest elevation gain', () => {
    const workouts = [120, 340, null].map(elevationGainM =>
      createWorkoutSummary({elevationGainM}),
    );
    expect(findResult(workouts, 'elevationGain').value).toBe(340);
  });

  it('ignores a distance that is impossible in its time', () => {
    expect(
      findResult(
        [createWorkoutSummary(), createWorkoutSummary({distanceM: 90_000})],
        'distance',
      ).value,
    ).toBe(5000);
  });
});

describe('listWorkoutBests', () => {
  it('puts the time over the longest distance first', () => {
    const run = createWorkoutSummary({
      bestEfforts: [
        {distanceM: 1000, durationS: 280},
        {distanceM: 5000, durationS: 1500},
      ],
    });
    expect(
      listWorkoutBests(findPersonalBests([run]), run.id).map(
        best => best.category,
      ),
    ).toEqual(['5km', '1km', 'distance']);
  });
});
