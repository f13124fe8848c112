import type {Article} from '../../../../models/article';
import {SOURCES} from './sources';

export const BODY_ARTICLES: Article[] = [
  {
    id: 'stress',
    category: 'body',
    title: 'Stress',
    summary:
      'How far your heart rate runs above your usual while you are awake and still.',
    metricKeys: ['stress'],
    sources: [SOURCES.brouwer2018],
    body: `
## How it is built

Your day is cut into {{stressBucketMin}}-minute pieces. A piece counts only if you were awake, took no steps, and were not in a workout or the {{stressAfterWorkoutMin}} minutes after one. The line is lightly smoothed, and breaks wherever more than {{stressIntervalGapMin}} minutes are missing.

> {{scoreMidpoint}} + {{scorePerDeviation}} × heart rate’s distance from usual

The distance is in standard deviations from your own still, awake heart rate, and the result stays between 0 and 100. **{{scoreMidpoint}} is your usual.** The day’s number is worked out in the same way, comparing the day’s average with your other days.

A day needs step data and at least {{minimumStressBucketCount}} still pieces. Stress starts after {{minimumBaselineDayCount}} such days. A day at {{hardBlockingStress}} or more turns the next day’s Hard [call](#trainingRecommendation) into Easy.

## The research

Movement raises heart rate too, so it has to be set aside first. Brouwer and colleagues reviewed the methods for doing so, and found only limited evidence that what remains reflects emotion.

## Limits

- **It shows heart rate above your usual while still, not emotion.** On public hourly data it barely tracked the tension that people reported (AUC 0.55, where 0.5 is chance).
- Coffee, a meal, heat, standing, illness and excitement all raise it.
- Exercise without steps, such as an unrecorded bike ride, looks like stress.
- On a date without a recorded night, the hours before {{overnightEndTime}} are left out. Other unrecorded sleep can pass for calm time awake.
- Today’s number is still moving: a morning alone can differ from your whole days.
`,
  },
  {
    id: 'stressIntervals',
    category: 'body',
    title: 'Tense stretches',
    summary: 'The parts of a day in which stress stayed raised or high.',
    metricKeys: ['stressIntervals'],
    sources: [SOURCES.brouwer2018],
    body: `
## How it is built

A tense stretch is **{{minimumStressIntervalMin}} minutes or more** in which your [stress](#stress) line stays up. Gaps of up to {{stressIntervalGapMin}} minutes are bridged, so a walk to the kettle does not end one.

| Level | Stress |
|---|---|
| Raised | {{raisedStress}} or more |
| High | {{highStress}} or more for a stretch of {{minimumStressIntervalMin}} minutes within it |

Each stretch is named by its time of day. Touch one in the list to find it on the line.

## The research

Brouwer and colleagues conclude that heart rate says most about emotion when the type and intensity of the activity are known too. Wakemile knows only steps and workouts, so it tells you when, and leaves the why to you.

## Limits

- A stretch after lunch may well be lunch.
- A device that measures heart rate rarely can miss stretches altogether.
- No stretches does not mean a calm day, only a steady pulse.
`,
  },
  {
    id: 'bloodPressure',
    category: 'body',
    title: 'Blood pressure',
    summary:
      'Averages and daily ranges of the cuff readings in your health store.',
    metricKeys: ['bloodPressure'],
    sources: [SOURCES.shimbo2020],
    body: `
## How it is built

The first number, **systolic**, is the pressure as your heart beats. The second, **diastolic**, is the pressure between beats. Both are in millimetres of mercury (mmHg).

- The **{{shortPressureDayCount}}-day and {{longPressureDayCount}}-day averages** give every valid reading the same weight.
- In the **chart**, a day’s bars run from its lowest to its highest reading. A day without readings stays empty.
- A reading whose systolic is below its diastolic is marked **invalid** and left out of every average. Wakemile never changes your health store, so correct it in the app that wrote it.
- **Tags** such as “coffee” or “left arm” stay on this phone. Choose one to see only the readings that carry it, and their averages.

## The research

The American Heart Association and American Medical Association call measuring at home a validated method, and note that home and clinic readings can differ considerably. They advise a validated device, a cuff of the right size and the same routine each time.

## Limits

- Wakemile makes **no diagnosis** and does not grade readings. Ask your clinician which range is right for you, and never change medicine because of this screen.
- It sends no alerts. If a reading alarms you or you feel unwell, get medical help.
- A day with many readings weighs more in an average than a day with one.
`,
  },
  {
    id: 'bloodPressureTimeOfDay',
    category: 'body',
    title: 'Morning and evening pressure',
    summary:
      'Your blood pressure early in the day, beside your blood pressure late in it.',
    metricKeys: ['bloodPressureTimeOfDay'],
    sources: [SOURCES.shimbo2020],
    body: `
## How it is built

The valid [readings](#bloodPressure) of the {{longPressureDayCount}} days on screen are sorted by the local time at which you took them.

| Period | Local time |
|---|---|
| Morning | {{morningTimeRange}} |
| Evening | {{eveningTimeRange}} |

Each period shows its average and how many readings it rests on. A reading from any other hour counts in the overall average only.

## The research

The joint statement of the American Heart Association and American Medical Association lists detecting high pressure in the morning among the reasons to measure at home. A single overall average can hide it.

## Limits

- A few readings make a shaky average. Check the counts before comparing the two.
- The timing of medicine, meals and coffee affects the difference. Tags help you keep track.
- The hours are fixed, and may not suit night shifts.
- A difference is something to show your clinician, not a diagnosis.
`,
  },
];
