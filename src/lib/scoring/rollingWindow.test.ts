import fc from 'fast-check';
import {RollingWindow} from './rollingWindow';

test('the sorted values are the window’s values, however seldom they are read', () => {
  const stepArbitrary = fc.record({
    dayCount: fc.integer({min: 1, max: 6}),
    value: fc.nat(9),
    isRead: fc.boolean(),
  });

  fc.assert(
    fc.property(
      fc.array(stepArbitrary, {minLength: 70, maxLength: 100}),
      steps => {
        const window = new RollingWindow(15);
        let dayIndex = 0;
        for (const {dayCount, value, isRead} of steps) {
          window.addValue(dayIndex, value);
          dayIndex += dayCount;
          if (isRead) {
            expect(window.listSortedValues(dayIndex)).toEqual(
              [...window.listValues(dayIndex)].sort(),
            );
          }
        }
      },
    ),
    {seed: 1, numRuns: 30},
  );
});
