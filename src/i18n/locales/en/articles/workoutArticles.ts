import type {Article} from '../../../../models/article';
import {SOURCES} from './sources';

export const WORKOUT_ARTICLES: Article[] = [
  {
    id: 'effort',
    category: 'workouts',
    title: 'Effort',
    summary:
      'What a workout cost you: minutes in each heart rate zone, weighted by the zone.',
    metricKeys: ['effort'],
    sources: [SOURCES.borresen2008],
    body: `
## How it is built

Each minute earns points by its [zone](#heartRateZones). From the easiest zone to the hardest, a minute is worth **{{zoneWeights}}** points.

> effort = the sum of minutes in a zone × that zone’s points

A long easy outing and a short hard one can therefore cost the same. After {{minimumWorkoutCount}} workouts of a sport, each is set against [your usual](#baseline) for that sport. A workout has no effort without heart rate, or while your zones are being learned.

If two apps recorded the same workout, it counts once: Wakemile keeps the richer record.

## The research

This is a summated heart rate zone method. Over two weeks of training by 33 people, Borresen and Lambert found that it correlated well (r = 0.84) with load based on how hard sessions felt. The two parted most when training was mainly very easy or very hard. Their zones were shares of maximum heart rate, so the points are not directly comparable.

## Limits

- Heart rate lags, so short sprints and lifting are undercounted.
- Heat and dehydration raise effort at the same pace.
- Changing your maximum heart rate changes your zones, and with them your effort.
`,
  },
  {
    id: 'heartRateZones',
    category: 'workouts',
    title: 'Heart rate and zones',
    summary: 'Five bands between your resting and your maximum heart rate.',
    metricKeys: ['heartRateZones', 'heartRate'],
    sources: [SOURCES.swain1997, SOURCES.bent2020],
    body: `
## How it is built

A workout’s heart rate comes from the readings that one device wrote during it. Zones divide your **heart rate reserve**, the span from your usual [resting heart rate](#restingHeartRate) to your maximum. The edges between them lie at **{{zoneEdgePercents}}** of that span.

Your maximum is the one that you set in Settings. Without one, Wakemile uses the **highest seen**: your second-highest {{peakHeartRateDurationS}}-second workout peak in {{maximumHeartRateDayCount}} days. Taking the second keeps a single sensor spike from setting your zones. That needs {{minimumWorkoutCount}} workouts with heart rate. Your age is never used.

## The research

In 63 adults, Swain and Leutholtz found that a share of heart rate reserve matched the same share of oxygen uptake reserve, which makes it a fair guide to intensity. Bent and colleagues note that optical sensors, such as those on a wrist, can be misled by motion.

## Limits

- If you never go all out, the highest seen is too low and every workout looks too hard. Set your maximum if you know it.
- Zones need a resting heart rate, from your nights or your health store.
- The edges are round numbers, not your own lactate thresholds.
- Medicines such as beta blockers change what a heart rate means.
`,
  },
  {
    id: 'distance',
    category: 'workouts',
    title: 'Distance',
    summary: 'How far you went, by your device or by its GPS track.',
    metricKeys: ['distance'],
    sources: [SOURCES.gilgenAmmann2020],
    body: `
## How it is built

Where your device recorded a distance, Wakemile shows that, so the two agree. If there is none, or it includes a GPS jump, Wakemile measures along the track.

A GPS jump, a step too fast to be real for the sport, is replaced by the speed around it. If the cleaned track is within {{trackDistanceTolerancePercent}}% of the device’s distance, it is scaled to match, so that your [splits](#splits) add up to the total.

## The research

Gilgen-Ammann and colleagues tested eight sport watches and found average distance errors of 3.2% to 6.1%. Distances tended to come out short in towns and forests, by up to 9%, and slightly long on an open track.

## Limits

- Tall buildings, trees and tunnels disturb GPS.
- Indoors, the distance is your device’s estimate and cannot be checked.
`,
  },
  {
    id: 'pace',
    category: 'workouts',
    title: 'Moving time and pace',
    summary: 'Time and speed with your pauses and stops left out.',
    metricKeys: ['pace', 'movingDuration'],
    sources: [SOURCES.gilgenAmmann2020],
    body: `
## How it is built

Moving time is the workout’s length less its pauses. Besides the pauses that your device recorded, staying within **{{stopRadius}} for {{minimumStopDurationS}} seconds** counts as a stop, so a red light does not slow your pace.

> pace = moving time ÷ distance

Runs and walks show time per kilometre or mile, rides show speed, and swims show time per 100 metres or yards.

## The research

Pace inherits the error of the [distance](#distance). In Gilgen-Ammann’s test of eight watches that error averaged a few per cent, and for most watches it was larger when running than when walking or cycling.

## Limits

- Other apps detect stops differently, so their pace may differ a little.
- A race clock does not stop. Your official time will be longer if you did.
- Pace is not adjusted for hills or wind.
`,
  },
  {
    id: 'splits',
    category: 'workouts',
    title: 'Splits and laps',
    summary: 'A workout cut into kilometres, miles, laps or pool lengths.',
    metricKeys: ['splits'],
    sources: [SOURCES.gilgenAmmann2020],
    body: `
## How it is built

Splits cut the track at every kilometre or mile, following your units; a ride of more than {{longRideDistance}} is cut every {{longRideSplitDistance}}. The last split holds whatever is left, so together they make the whole track. Each shows its [pace](#pace) over moving time and its average heart rate. Touch one to find it on the chart.

Laps are the marks that you or your watch made. In a pool, each mark is one length of the size that was set for the swim.

## The research

Sport watches measured courses of 400 m to 4.3 km to within a few per cent on average in Gilgen-Ammann’s study. On a five-minute kilometre, 3% is nine seconds, so small differences between splits may be noise.

## Limits

- Splits need a GPS track, and pool lengths need a device that shares them.
- A short last split has an unsteady pace.
`,
  },
  {
    id: 'elevationGain',
    category: 'workouts',
    title: 'Climb',
    summary: 'The elevation you gained, with the sensor’s noise smoothed away.',
    metricKeys: ['elevationGain'],
    sources: [SOURCES.scarf2007],
    body: `
## How it is built

Recorded height wobbles even on flat ground, and adding up every wobble would invent hills. Wakemile first averages height over **{{elevationSmoothingWindow}}** of distance, then counts only rises of **{{elevationGainThreshold}}** or more. A rise that passes that mark counts in full.

A workout uses the heights in its track, a planned route uses terrain data, and an imported GPX file uses its own. Where there are none, you see a dash.

## The research

Climb matters because of the time and effort that it costs. From fell-running records, Scarf found that one metre up takes about as long as eight to ten metres on the flat.

## Limits

- Every app smooths differently, so totals differ. Compare climbs within one app.
- Short bumps and flights of steps are smoothed away.
- Terrain data follows the ground, and can misread bridges and tunnels.
`,
  },
  {
    id: 'personalBest',
    category: 'workouts',
    title: 'Personal bests',
    summary:
      'Your fastest, longest and hilliest efforts, found inside any workout.',
    metricKeys: ['personalBest'],
    sources: [SOURCES.gilgenAmmann2020],
    body: `
## How it is built

Wakemile slides each standard distance along every run and ride with a GPS track, and keeps the fastest stretch, wherever in the workout it lies. It also keeps your longest run, walk, ride and swim, and on land your biggest [climb](#elevationGain) of {{minimumBestElevationGain}} or more.

- Fastest times use the clock, **stops included**, so intervals with rests do not add up to a record.
- GPS jumps are removed first, and a time beyond human limits is discarded.
- In a tie, the earlier workout keeps the best.

Bests come from your whole history. Without Premium, one older than {{freeHistoryDayCount}} days shows as locked; it never passes to a slower workout.

## The research

Sport watches misjudged distance by 3.2% to 6.1% on average in Gilgen-Ammann’s study. Two times within a few per cent of each other may really be a draw.

## Limits

- A watch’s 5 km is not a certified 5 km. A race can measure just short and miss the list.
- Downhill and tailwind count like anything else.
- A ride saved as a run can set a false best. Correct it in the app that recorded it.
`,
  },
];
