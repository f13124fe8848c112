import path from 'node:path';
import {parseArgs} from 'node:util';
import {Presets, SingleBar} from 'cli-progress';
import {buildRegion} from './buildRegion';
import {BUILD_STEPS} from './buildSteps';
import {openElevationDirectory} from './elevation/elevationSampler';
import {readOsmFile} from './osm/readOsmFile';

const USAGE =
  'Usage: npm run map:build -- --osm FILE [--elevation DIR] --output DIR [--name NAME]';

async function runCommand(progressBar: SingleBar): Promise<string> {
  const {values} = parseArgs({
    options: {
      osm: {type: 'string'},
      elevation: {type: 'string'},
      output: {type: 'string'},
      name: {type: 'string'},
    },
  });
  if (!values.osm || !values.output) {
    throw new Error(`--osm and --output are required\n${USAGE}`);
  }
  const name =
    values.name ??
    path.basename(values.osm).replace(/(-latest)?(\.osm)?\.pbf$/, '');
  const sampleElevation = values.elevation
    ? openElevationDirectory(values.elevation)
    : undefined;

  progressBar.start(1 + BUILD_STEPS.length, 0, {step: 'reading'});
  const osm = await readOsmFile(values.osm, ratio => progressBar.update(ratio));
  const {hasElevation} = buildRegion({
    name,
    outputDirectory: values.output,
    osm,
    sampleElevation,
    onStepStart(step, stepIndex) {
      progressBar.update(1 + stepIndex, {step: step.name});
      // The steps are synchronous, so the bar's own timer cannot draw during them.
      if (progressBar.isActive) {
        progressBar.render();
      }
    },
  });
  progressBar.update(progressBar.getTotal(), {step: 'done'});
  return `Built ${path.join(values.output, name)} from ${osm.nodes.ids.length} nodes and ${osm.ways.length} ways, ${hasElevation ? 'with' : 'without'} elevation`;
}

const progressBar = new SingleBar(
  {format: '{bar} {percentage}% {step}'},
  Presets.shades_classic,
);
runCommand(progressBar)
  .finally(() => progressBar.stop())
  .then(console.log, (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
