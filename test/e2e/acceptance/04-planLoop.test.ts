import {getDistanceM, getPathLengthM} from '../../../common/geometry/distance';
import {decodePolyline} from '../../../common/geometry/polyline';
import {SYNTHETIC_REGION_CENTER} from '../../../dev/syntheticRegion/center';
import {findLoopCards, openLoopPlanner, previewLoop} from '../loopPlannerPage';
import {findText, pressButton} from '../previewPage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

test('a 5 km request gives at most three loops of 4.5 to 5.5 km that start and end at the user', async () => {
  // A week has tracks, and too few runs for a usual distance, so the planner opens at 5 km.
  const page = await openApp({days: 7});
  await openLoopPlanner(page);
  await findText(page, /^5\.0\skm$/);
  const cardTexts = await findLoopCards(page);

  expect(cardTexts.length).toBeLessThanOrEqual(3);
  for (const [cardIndex, cardText] of cardTexts.entries()) {
    const positions = decodePolyline(
      (await previewLoop(page, cardIndex)).polyline,
    );
    const lengthM = getPathLengthM(positions);

    expect(Math.abs(lengthM - 5000)).toBeLessThanOrEqual(500);
    expect(
      Math.abs(Number(cardText.match(/([\d.]+)\skm/)[1]) * 1000 - lengthM),
    ).toBeLessThan(60);
    expect(getDistanceM(positions[0], SYNTHETIC_REGION_CENTER)).toBeLessThan(1);
    expect(
      getDistanceM(positions.at(-1), SYNTHETIC_REGION_CENTER),
    ).toBeLessThan(1);
    await pressButton(page, /^Back$/);
  }
});
