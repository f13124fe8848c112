import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {SECOND_MS} from '../../src/lib/time/durations';
import {selectIsGuidanceRunning} from '../../src/store/guidance/guidanceSelectors';
import type {PreviewHandle} from '../preview/previewHandle';
import {RouteWalker, STRAY_DISTANCE_M} from './routeWalker';

const TIME_SCALES = [0, 1, 5, 20];

/** The panel's controls for walking the active route and straying from it. */
export function GuidanceSection({
  preview,
}: {
  preview: PreviewHandle;
}): ReactElement {
  const {store, services} = preview;
  const [walker] = useState(() => new RouteWalker(preview));
  const [timeScale, setTimeScale] = useState(0);
  const isRunning = useSyncExternalStore(store.subscribe, () =>
    selectIsGuidanceRunning(store.getState()),
  );
  const lastUtterance = useSyncExternalStore(store.subscribe, () =>
    services.speech.utterances.at(-1),
  );

  useEffect(() => {
    if (isRunning && timeScale > 0) {
      const timer = setInterval(() => walker.advance(timeScale), SECOND_MS);
      return () => clearInterval(timer);
    }
  }, [isRunning, timeScale, walker]);

  return (
    <fieldset disabled={!isRunning}>
      <legend>Navigate</legend>
      <label>
        Walk the route
        <select
          value={timeScale}
          onChange={event => setTimeScale(Number(event.target.value))}>
          {TIME_SCALES.map(scale => (
            <option key={scale} value={scale}>
              {scale === 0 ? 'Paused' : `${scale}× speed`}
            </option>
          ))}
        </select>
      </label>
      <label>
        Stray {STRAY_DISTANCE_M} m
        <input
          type="checkbox"
          onChange={event => (walker.isStraying = event.target.checked)}
        />
      </label>
      {lastUtterance && <q>{lastUtterance}</q>}
    </fieldset>
  );
}
