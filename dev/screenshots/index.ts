import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import type {Page} from 'playwright-core';
import {launchBrowser, openPreview} from '../../test/e2e/previewPage';
import type {Scene} from './scene';
import {applyVariant, VARIANTS} from './variants';

const LAYOUT_SETTLE_MS = 600;

const {values: options} = parseArgs({
  options: {
    /** A regular expression for scene names. */
    scene: {type: 'string', default: ''},
    /** A regular expression for state names. */
    state: {type: 'string', default: ''},
    variants: {type: 'string', default: Object.keys(VARIANTS).join()},
    scale: {type: 'string', default: '1'},
    output: {type: 'string', default: 'screenshots'},
  },
});

function loadScenes(): Scene[] {
  const sceneDirectory = path.join(__dirname, 'scenes');
  return readdirSync(sceneDirectory).flatMap(
    fileName => require(path.join(sceneDirectory, fileName)).scenes,
  );
}

async function captureState(page: Page, fileStem: string): Promise<void> {
  for (const variantName of options.variants.split(',')) {
    await applyVariant(page, VARIANTS[variantName]);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({
      path: path.join(options.output, `${fileStem}.${variantName}.png`),
    });
  }
  await applyVariant(page, VARIANTS.light);
  console.log(fileStem);
}

async function captureScenes(): Promise<void> {
  const browser = await launchBrowser();
  for (const scene of loadScenes().filter(({name}) =>
    name.match(options.scene),
  )) {
    try {
      const page = await openPreview(
        browser,
        scene.options,
        Number(options.scale),
      );
      await applyVariant(page, VARIANTS.light);
      await scene.run(page, async stateName => {
        if (stateName.match(options.state)) {
          await captureState(page, `${scene.name}-${stateName}`);
        }
      });
    } catch (error) {
      console.error(`Scene ${scene.name} failed:`, error);
      await browser
        .contexts()[0]
        ?.pages()[0]
        ?.screenshot({
          path: path.join(options.output, `${scene.name}.failure.png`),
        });
      process.exitCode = 1;
    }
    await Promise.all(browser.contexts().map(context => context.close()));
  }
  await browser.close();
}

void captureScenes();
