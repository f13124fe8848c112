import {createRecapTimeline, MAX_PANEL_COUNT} from './recapTimeline';

describe.each(Array.from({length: MAX_PANEL_COUNT + 1}, (_, count) => count))(
  'a timeline with %d panels',
  panelCount => {
    const {opening, panels, closing, durationS} =
      createRecapTimeline(panelCount);

    it('lasts 10 to 15 seconds', () => {
      expect(durationS).toBeGreaterThanOrEqual(10);
      expect(durationS).toBeLessThanOrEqual(15);
    });

    it('has scenes that follow each other without a gap', () => {
      const scenes = [opening, ...panels, closing];
      scenes.forEach((scene, index) =>
        expect(scene.startS + scene.durationS).toBeCloseTo(
          scenes[index + 1]?.startS ?? durationS,
        ),
      );
    });
  },
);
