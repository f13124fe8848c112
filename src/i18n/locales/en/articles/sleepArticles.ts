import type {Article} from '../../../../models/article';
import {SOURCES} from './sources';

export const SLEEP_ARTICLES: Article[] = [
  {
    id: 'sleepScore',
    category: 'sleep',
    title: 'Sleep score',
    summary:
      'Whether you slept enough, how unbroken it was, and whether it came at your usual time.',
    metricKeys: ['sleepScore', 'sleepEfficiency', 'sleepTiming'],
    sources: [SOURCES.buysse2014, SOURCES.windred2024],
    body: `
## How it is built

The score has three parts, each measured against your own nights.

- **Duration** is [time asleep](#sleepDuration) as a share of your [need](#sleepNeed). Sleeping longer than your need adds nothing.
- **Continuity** comes from efficiency, the share of the night that you were asleep. It is full at your median efficiency or better, and gone {{continuityRangePoints}} percentage points below it.
- **Timing** looks at the middle of your night. It is full within {{timingToleranceMin}} minutes of your median, and gone at {{timingLimitMin}} minutes.

> 100 × duration × ({{sleepBaseWeight}} + {{sleepContinuityWeight}} × continuity + {{sleepTimingWeight}} × timing)

Duration matters most: a short night cannot score well, however calm it was. The score starts after {{minimumBaselineDayCount}} nights.

## The research

Buysse argues that healthy sleep has several measurable dimensions and is more than the absence of a disorder. Among 60,977 adults, Windred and colleagues found that regular sleep timing predicted mortality more strongly than sleep length did. That is an association, not proof of cause.

## Limits

- The weights are chosen, not fitted.
- Shift work and travel lower the timing part, even after good sleep.
- A device that records no awake time always gets full continuity.
- The score cannot detect insomnia, sleep apnoea or any other disorder.
`,
  },
  {
    id: 'sleepDuration',
    category: 'sleep',
    title: 'Time asleep and naps',
    summary:
      'What counts as a night, what counts as a nap, and which device is used.',
    metricKeys: ['sleepDuration'],
    sources: [SOURCES.chinoy2021],
    body: `
## How it is built

Time asleep is everything your device marked as sleep, less the time it marked as awake. Time in bed never counts.

- Pieces of sleep are joined across breaks of up to {{sleepGapHours}} hours, or {{nightSleepGapHours}} hours when the break starts between {{overnightStartTime}} and {{overnightEndTime}}.
- A night belongs to the date on which you wake. Sleep that ends after {{sleepDateCutoffTime}} belongs to the next date.
- The longest sleep of a date is its night, if it holds at least {{minimumNightHours}} hours. Any other is a **nap**, shown but not added to the night.

If you wear more than one device, one of them supplies the night; they are never added together. Among those that recorded at least {{sourceCoveragePercent}}% of the longest night, Wakemile takes your preferred source from Settings, then one with stages, then the longest.

## The research

Chinoy and colleagues compared seven consumer trackers with a sleep laboratory. All caught at least 93% of sleep, but only 18% to 54% of the time awake, and they tended to do worse on broken nights.

## Limits

- Lying still while awake is often recorded as sleep, so the total tends to be generous.
- If the battery dies during the night, the night looks short and can bring a Rest call.
`,
  },
  {
    id: 'sleepStages',
    category: 'sleep',
    title: 'Sleep stages',
    summary: 'Awake, REM, core and deep sleep, as your device recorded them.',
    metricKeys: ['sleepStages'],
    sources: [SOURCES.chinoy2021],
    body: `
## How it is built

The chart, a hypnogram, draws your device’s stages in the order in which they happened. Touch it to read any moment. Wakemile does not work out stages itself, and draws none for a night that has none.

| Stage | What it is |
|---|---|
| Awake | Time awake between falling asleep and getting up |
| REM | The stage of most vivid dreams |
| Core | Light sleep, usually the largest part of a night |
| Deep | Slow-wave sleep, mostly early in the night |

Each total is set against [your usual](#baseline) for that stage, from the same device’s nights in the last {{baselineDayCount}} days, once there are {{minimumBaselineDayCount}} of them.

## The research

Against a sleep laboratory, Chinoy and colleagues found consumer trackers good at detecting sleep but inconsistent at telling its stages apart. For that reason, stages play no part in your [sleep score](#sleepScore).

## Limits

- A wrist or a finger cannot see brain waves. Stages are the device’s estimate.
- Two devices can split the same night very differently.
- One night of little deep sleep says very little.
`,
  },
  {
    id: 'sleepNeed',
    category: 'sleep',
    title: 'Sleep need',
    summary: 'How long you slept on the nights that left you well recovered.',
    metricKeys: ['sleepNeed'],
    sources: [SOURCES.kitamura2016],
    body: `
## How it is built

Your need is the median time asleep of those nights, in the last {{baselineDayCount}} days, after which you woke with a [recovery](#recovery) of **{{highRecovery}} or more**. Only nights from the same device count.

It takes {{minimumSleepNeedNightCount}} such nights, which is often a week or two after recovery starts. Until then Wakemile uses the median of all your nights and calls it **your usual** instead of your need.

The need feeds your [sleep score](#sleepScore), [the call](#trainingRecommendation), your [bedtime](#bedtime) and your [sleep reserve](#sleepBalance).

## The research

Kitamura and colleagues let people sleep for as long as they could over several days in a laboratory. The length at which they settled differed from person to person, and the gap between it and their habit at home tracked sleepiness better than hours slept did.

## Limits

- Sleep need mostly reflects habit. If you always sleep too little, it learns too little.
- A good morning after a night does not prove that the night’s length caused it.
- Without HRV there is no recovery, so you keep seeing your usual.
`,
  },
  {
    id: 'sleepBalance',
    category: 'sleep',
    title: 'Sleep reserve',
    summary:
      'How far recent nights have put you ahead of your need, or in sleep debt.',
    metricKeys: ['sleepBalance'],
    sources: [SOURCES.kitamura2016],
    body: `
## How it is built

Premium takes each night of the last **{{sleepBalanceDayCount}} days**, subtracts your [need](#sleepNeed) from the time you slept, and adds up the differences. Above zero you are ahead; below it you are short.

In the chart, each bar is one night, above or below your need. A night without data is skipped, and naps do not count. The reserve shows a dash until your need has been learned.

## The research

In Kitamura’s laboratory study, it took about four days of extended sleep to recover from one hour of habitual shortfall. Lost sleep adds up, and one long morning does not settle it.

## Limits

- Sleep is not a bank account. An extra hour does not exactly repay a lost one.
- The reserve can jump when an unusual night drops out of the window.
- It is only as good as the learned need, which mostly reflects habit.
`,
  },
  {
    id: 'bedtime',
    category: 'sleep',
    title: 'Tonight’s bedtime',
    summary: 'When to go to bed to meet your need by your usual waking time.',
    metricKeys: ['bedtime'],
    sources: [SOURCES.windred2024],
    body: `
## How it is built

Wakemile counts back from the time at which you usually wake: your median for weekdays or for weekends, whichever tomorrow is.

> bedtime = usual waking time − need ÷ usual efficiency

Dividing your [need](#sleepNeed) by your [efficiency](#sleepScore) allows for the time that you usually spend awake during the night. The result is marked on the Timeline.

## The research

Windred and colleagues found that people with more regular sleep and waking times had lower mortality, after allowing for age, lifestyle and health. Anchoring bedtime to your usual morning favours that regularity.

## Limits

- It does not know your alarm, your shifts or your holidays.
- It allows no time for falling asleep unless your device records that time.
`,
  },
];
