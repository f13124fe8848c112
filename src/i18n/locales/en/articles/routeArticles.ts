import type {Article} from '../../../../models/article';
import {SOURCES} from './sources';

export const ROUTE_ARTICLES: Article[] = [
  {
    id: 'routeDistance',
    category: 'routes',
    title: 'Route distance and surface',
    summary:
      'How long a loop is, and how much of it is off-road or on cycleways.',
    metricKeys: ['routeDistance', 'routeSurface'],
    sources: [SOURCES.gilgenAmmann2020],
    body: `
## How it is built

Routes are measured along the streets and paths of OpenStreetMap. A loop starts and ends where you stand, and the straight step from there to the nearest path counts in its length. Every loop offered is within **{{loopTolerancePercent}}%** of the distance that you asked for.

A loop is called **Off-road**, or **Cycleway** for a ride, only when at least {{minimumSurfacePercent}}% of its length is. If none qualifies, the card is left out and Wakemile says why.

A drawn route is measured along its line, and a GPX route along the file’s points.

## The research

Expect your watch to disagree a little with the map. Gilgen-Ammann and colleagues found that watches tend to record short in towns and forests, by up to 9%.

## Limits

- The map is made by volunteers and can be out of date. Signs, gates and closures come first.
- Off-road says nothing of mud, lighting or difficulty.
`,
  },
  {
    id: 'routeDuration',
    category: 'routes',
    title: 'Route time and effort',
    summary:
      'How long a route should take you, and what it should cost, from your own workouts.',
    metricKeys: ['routeDuration', 'predictedEffort'],
    sources: [SOURCES.scarf2007],
    body: `
## How it is built

Wakemile turns [climb](#elevationGain) into extra flat distance, then divides by your own flat speed in that sport.

| Sport | A climb counts as |
|---|---|
| Run | {{runFlatMetersPerGainMeter}} times its height on the flat |
| Walk | {{walkFlatMetersPerGainMeter}} times its height on the flat |
| Ride | {{rideFlatMetersPerGainMeter}} times its height on the flat |

Your speed is the median of your recent workouts in the sport, and needs {{minimumWorkoutCount}} of them. Until then you set it yourself. Asking for a loop by minutes uses your usual speed, hills included, to choose a distance. Your pace never leaves the phone.

The expected [effort](#effort) is that flat distance at the effort that this sport usually costs you on the flat.

A route **fits today** when that effort is no more than {{effortBudgetTolerancePercent}}% over today’s allowance: your median effort in your main sport, scaled like [today’s session](#prescribedWorkout) by the [room to train](#trainingCapacity) that you have left. On a Rest day the allowance is only that room, as a percentage of that median. Anything more is **a lot for today**.

## The research

The method is Naismith’s rule. Scarf found that a metre of climb equals about 8 to 10 flat metres in fell running, about 4 in a hilly road relay, and about 8 for cycling in mountains. Wakemile’s figures are chosen, not fitted, and its figure for rides is more cautious.

## Limits

- It assumes your usual intensity, and knows nothing of wind, mud or traffic lights.
- Descents earn no time back.
- Without elevation data, a route is treated as flat.
`,
  },
  {
    id: 'overlapRatio',
    category: 'routes',
    title: 'Familiar and new ground',
    summary: 'How much of a loop runs where you have been before.',
    metricKeys: ['overlapRatio'],
    sources: [SOURCES.gilgenAmmann2020],
    body: `
## How it is built

Your phone lays each loop over your past tracks, on a grid of cells about {{coverageCellSize}} wide, or wider for a very long loop. A piece of the loop is your ground if a track passed through its cell or the next one.

| Label | Your ground |
|---|---|
| Familiar | More than {{familiarOverlapPercent}}% |
| New | Less than {{newOverlapPercent}}% |

The comparison happens on the phone. The server that plans loops never sees your tracks.

## The research

GPS is less accurate among buildings and trees, as Gilgen-Ammann and colleagues found for distance. That is why the match allows some slack instead of demanding the exact line.

## Limits

- A path close beside one that you have used counts as familiar.
- Only workouts with a track count. A street that you walk every day can still be new.
`,
  },
  {
    id: 'sunsetDeparture',
    category: 'routes',
    title: 'Sunset timing',
    summary:
      'When to set off to reach a viewpoint just before the sun goes down.',
    metricKeys: ['sunsetDeparture'],
    sources: [SOURCES.scarf2007],
    body: `
## How it is built

Your phone works out sunset at the loop’s highest viewpoint, and counts back so that you arrive **{{sunsetLeadMin}} minutes** before it.

> start = sunset − {{sunsetLeadMin}} minutes − your time to the viewpoint

If that start has passed, it offers tomorrow’s. The return time assumes that you stay until the sun has set, and Wakemile tells you when that brings you home after dark, which is the end of civil twilight.

## The research

Sunset itself is plain astronomy. The uncertain part is [your time](#routeDuration) on the way up, and Scarf found that the cost of a climb varies more than twofold between kinds of running.

## Limits

- It assumes a flat horizon. Hills to the west hide the sun earlier.
- It knows nothing of clouds, or of which way the viewpoint faces.
- Woods get dark well before open ground. Take a light.
`,
  },
  {
    id: 'poiVisits',
    category: 'routes',
    title: 'Places',
    summary:
      'The notable places that your tracks have passed, and those still to see.',
    metricKeys: ['poiVisits'],
    sources: [SOURCES.gilgenAmmann2020],
    body: `
## How it is built

A place is notable when OpenStreetMap links it to Wikipedia or Wikidata and it is the kind of place that people visit. You have been there when a track passes within **{{poiVisitRadius}}** of it. Several passes in one workout count once.

Places still to see are those within {{nearbyPoiRadius}} of you. A Sights loop needs at least {{minimumLandmarkCount}} notable places.

Places are fetched for a whole region and matched on your phone, so the requests do not trace where you go.

## The research

Tracks are least exact in towns, where most sights are; Gilgen-Ammann and colleagues saw larger errors there than in the open. The radius is generous for that reason.

## Limits

- A large park or palace is one point on the map, so you can visit it and miss the point.
- Passing is not seeing. A place behind a wall still counts.
`,
  },
];
