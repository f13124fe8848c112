import type {Article} from '../../../../models/article';
import {SOURCES} from './sources';

export const RECOVERY_ARTICLES: Article[] = [
  {
    id: 'baseline',
    category: 'recovery',
    title: 'Your usual',
    summary:
      'Every score compares you with your own recent past, never with other people.',
    metricKeys: ['baseline'],
    sources: [SOURCES.buchheit2014],
    body: `
## How it is built

Your usual, or baseline, is the average of the last **{{baselineDayCount}} days**, the scored day included. The shaded band on a chart is that average plus and minus one standard deviation: the range in which most of your days fall. Recovery and stress are already measured against your usual, so their bands stay fixed.

> distance from usual = (value − average) ÷ standard deviation

- Sleep and recovery start after **{{minimumBaselineDayCount}} nights**, and a sport after **{{minimumWorkoutCount}} workouts**. Until then you see a dash, never a guess. History already on your phone counts.
- A day without data is skipped, not filled in.
- Each device has its own baseline, so a new watch or ring starts learning again.
- If you train rarely, workout baselines reach further back until they hold enough workouts.

All of it is worked out on your phone.

## The research

Buchheit’s review argues that a change in an athlete’s heart rate measures should be read against the error of the measurement, the smallest change that matters, and the training around it. Judging today against your own spread is a simple way to do the first two.

## Limits

- Your usual follows you. After weeks of poor sleep, poor sleep looks usual. The year view in Trends shows slow changes that a daily score hides.
- Usual does not mean healthy, and unusual does not mean ill.
- The windows and thresholds in this guide are chosen, not fitted to data.
`,
  },
  {
    id: 'recovery',
    category: 'recovery',
    title: 'Recovery',
    summary:
      'How last night’s HRV and resting heart rate compare with your usual.',
    metricKeys: ['recovery'],
    sources: [SOURCES.buchheit2014, SOURCES.plews2013],
    body: `
## How it is built

Recovery takes two readings from your night, [HRV](#hrv) and [resting heart rate](#restingHeartRate), and measures how far each is from [your usual](#baseline), in standard deviations. Higher HRV and a lower heart rate raise the score.

> {{scoreMidpoint}} + {{scorePerDeviation}} × (HRV distance − heart rate distance)

The result is rounded and kept between 0 and 100. **{{scoreMidpoint}} is a usual morning.**

| Recovery | Reads as |
|---|---|
| {{highRecovery}} or more | Above your usual |
| In between | About your usual |
| Under {{lowRecovery}} | Below your usual |

It needs both readings, and {{minimumBaselineDayCount}} nights of each. If your device does not share HRV with the health store there is no recovery score, but sleep and workouts still work.

## The research

Buchheit found near-daily resting heart measures to be among the most useful ways to follow training status, while warning that they cannot show every side of fatigue. Plews and colleagues add that in elite athletes both rises and falls in HRV have gone with poor adaptation.

## Limits

- On public wearable data (47 series, 7,138 nights), this formula called Rest on 29% of days. Low scores are common.
- In the 12 series that also had WHOOP’s score, the median rank correlation with it was 0.78. That is agreement with another product, not proof that either is right.
- It cannot tell training from alcohol, heat, travel or illness, and it knows nothing of sore muscles.
- The constants are chosen, not fitted.
`,
  },
  {
    id: 'hrv',
    category: 'recovery',
    title: 'Night HRV',
    summary:
      'Heart rate variability: how much the gap between beats changes while you sleep.',
    metricKeys: ['hrv'],
    sources: [SOURCES.plews2013, SOURCES.nuuttila2022],
    body: `
## How it is built

Night HRV is the average of your device’s readings from falling asleep until **{{hrvAfterWakeMin}} minutes** after waking, in milliseconds.

Apple Health stores a measure called SDNN, and Health Connect one called RMSSD. They are different numbers, so they are never mixed, and neither are two devices. Each day uses the series that has a reading that day and the most history.

The spread of [your usual](#baseline) is never taken as less than {{hrvDeviationFloorPercent}}% of your average, so a very steady month does not turn a tiny change into a big score.

## The research

A fall in HRV is commonly read as a poor response to training and a rise as a good one. Plews and colleagues show that this does not always hold in elite athletes, and recommend averaging readings. Nuuttila and colleagues used night HRV as one of three signals to adjust runners’ training.

## Limits

- HRV differs widely between people. Compare it only with your own.
- Some watches take just a few readings a night, which makes one night noisy. Trust a run of days more.
- Some devices keep HRV in their own app and never write it to the health store.
`,
  },
  {
    id: 'restingHeartRate',
    category: 'recovery',
    title: 'Resting heart rate',
    summary: 'Your average pulse through the night.',
    metricKeys: ['restingHeartRate'],
    sources: [SOURCES.buchheit2014],
    body: `
## How it is built

Resting heart rate is your average heart rate during the night, when the night has **{{minimumNightHeartRateSampleCount}} readings** or more and enough such nights have been learned. Otherwise it is the resting heart rate that your health store holds for that date.

The night’s value comes first because it is settled when you wake. Apple revises its own figure during the day, which would move your [recovery](#recovery) after you had read it.

The spread of [your usual](#baseline) is never taken as less than {{heartRateDeviationFloorBpm}} bpm.

## The research

Buchheit’s review supports near-daily resting recordings for following how an athlete responds to training, best read together with a training log and how the athlete feels.

## Limits

- It may differ from the figure in your device’s app, which may use your lowest or your daytime pulse.
- A late meal, a warm room, alcohol or medicine can move it as much as training does.
- A reading that worries you is a matter for a clinician, whatever the score says.
`,
  },
];
