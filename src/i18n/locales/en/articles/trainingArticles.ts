import type {Article} from '../../../../models/article';
import {SOURCES} from './sources';

export const TRAINING_ARTICLES: Article[] = [
  {
    id: 'trainingRecommendation',
    category: 'recovery',
    title: 'The call: Hard, Easy or Rest',
    summary:
      'One word for today, from recovery, sleep, stress and recent training.',
    metricKeys: ['trainingRecommendation'],
    sources: [SOURCES.vesterinen2016, SOURCES.nuuttila2022],
    body: `
## How it is built

The first line that fits decides the day.

| Call | When |
|---|---|
| **Rest** | [Recovery](#recovery) is under {{lowRecovery}}, or you slept less than {{restSleepPercent}}% of your [need](#sleepNeed). |
| **Hard** | Recovery is {{highRecovery}} or more, your [{{rollingEffortDayCount}}-day strain](#strain) is at most {{hardRollingEffortZScore}} standard deviation above your usual, and yesterday’s [stress](#stress) was under {{hardBlockingStress}}. |
| **Easy** | Any other day. |

Without a recovery score there is no call, except that a very short night is still Rest once {{minimumBaselineDayCount}} nights are known. While strain is being learned, it never stands in the way of Hard.

## The research

Vesterinen and colleagues had 40 recreational runners either follow a fixed plan or do hard sessions only when morning HRV was in their own normal range. The guided group did fewer hard sessions and improved over 3,000 m, though the gap between the groups was small. In Nuuttila’s study of 30 runners, training adjusted to recovery improved 10 km times by 6.2%, against 2.9% on a fixed plan.

## Limits

- Those studies were small and used their own rules. This exact rule has not been tested in a trial.
- Hard means that there is room, not that you must.
- The call cannot see injury, pain or illness. How you feel comes first.
`,
  },
  {
    id: 'trainingCapacity',
    category: 'recovery',
    title: 'Room to train',
    summary: 'How much of today’s capacity is left, from 0 to 100.',
    metricKeys: ['trainingCapacity'],
    sources: [SOURCES.nuuttila2022],
    body: `
## How it is built

Your fitness read starts from this morning’s [recovery](#recovery) and takes away three things.

- **A heavy week:** {{capacityRollingEffortPenalty}} points for each standard deviation that your {{rollingEffortDayCount}}-day strain is above your usual.
- **A short night:** {{capacitySleepPenalty}} points times the share of your [sleep need](#sleepNeed) that you missed.
- **Today so far:** {{capacityStrainPercent}}% of today’s [strain](#strain).

The result stays between 0 and 100, and never contradicts [the call](#trainingRecommendation): it is at most {{restCapacityLimit}} on a Rest day and {{easyCapacityLimit}} on an Easy day. While strain is being learned, only sleep is taken away.

## The research

Nuuttila and colleagues lowered, held or raised runners’ training twice a week according to their recovery, and those runners improved more over 10 km than runners on a fixed plan. That supports the idea of a daily allowance, not this formula.

## Limits

- The weights are chosen, not fitted. Read it as plenty, some or little.
- It is not a measure of aerobic fitness such as VO2 max.
- A workout without heart rate does not lower it.
`,
  },
  {
    id: 'prescribedWorkout',
    category: 'recovery',
    title: 'Today’s session',
    summary:
      'A duration and an intensity, scaled from the workouts you already do.',
    metricKeys: ['prescribedWorkout'],
    sources: [SOURCES.vesterinen2016],
    body: `
## How it is built

Premium picks the sport that took most of your recent [effort](#effort), and starts from your median workout in it.

> minutes = your median × ({{prescribedBaseFactor}} + room to train ÷ 100)

It uses the morning’s [room to train](#trainingCapacity), never goes above {{prescribedMaximumFactor}} times your median, and rounds to the nearest {{prescribedRoundingMin}} minutes.

| Call | Session |
|---|---|
| Hard | [Zone](#heartRateZones) {{hardZone}} intervals, inside a warm-up and a cool-down |
| Easy | Steady, in zone {{easyZone}} |
| Rest | None |

It needs a recovery score and {{minimumWorkoutCount}} workouts of that sport.

## The research

In Vesterinen’s study, runners did a moderate or hard session when their HRV was in their own normal range and an easy one when it was not. They improved with about 13 hard sessions in eight weeks, where the fixed plan had about 18.

## Limits

- It scales what you already do. It is not a plan, and it does not know about your next race.
- If your maximum heart rate is wrong, so are the zones.
`,
  },
  {
    id: 'strain',
    category: 'recovery',
    title: 'Strain',
    summary: 'Today’s training load, and the past week’s, against your usual.',
    metricKeys: ['strain', 'rollingEffort'],
    sources: [SOURCES.borresen2008, SOURCES.impellizzeri2020],
    body: `
## How it is built

Strain adds up the [effort](#effort) of the day’s workouts and compares it with your median training day. **A usual training day fills half of the ring.** Each further usual day’s worth fills half of what is left, so strain nears 100 without passing it. It starts after {{minimumWorkoutCount}} workouts with heart rate.

**{{rollingEffortDayCount}}-day strain** is the plain sum of effort over the {{rollingEffortDayCount}} days before today, set against [your usual](#baseline) for that sum. Its spread is never taken as less than {{rollingEffortDeviationFloorPercent}}% of the average. A week above your usual band turns a Hard [call](#trainingRecommendation) into Easy.

## The research

Load counted from time in heart rate zones agreed well with how hard sessions felt in Borresen and Lambert’s study. Many tools go on to divide this week’s load by the past month’s and call the ratio an injury risk. Impellizzeri and colleagues got similar results when the month was replaced by random numbers, and found no useful prediction, so Wakemile shows no such ratio.

## Limits

- Strain does not predict injury.
- Only recorded workouts with heart rate count. A day of moving house is 0.
- Lifting and short sprints load the muscles more than heart rate shows.
`,
  },
];
