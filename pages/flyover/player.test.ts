import {Player} from './player';

function createPlayer() {
  let pendingFrame;
  let nowMs = 0;
  Object.assign(globalThis, {
    requestAnimationFrame: callback => (pendingFrame = callback),
    cancelAnimationFrame: () => (pendingFrame = undefined),
  });
  const showTime = jest.fn();
  const sendMessage = jest.fn();
  function advanceFrames(frameCount, intervalMs = 125) {
    for (let index = 0; index < frameCount; index++) {
      const frame = pendingFrame;
      pendingFrame = undefined;
      frame?.((nowMs += intervalMs));
    }
    return showTime.mock.lastCall[0];
  }
  return {
    player: new Player(
      {showTime, getTerrainElevationM: () => null},
      10,
      sendMessage,
    ),
    advanceFrames,
    sendMessage,
  };
}

test('advances at the chosen rate', () => {
  const {player, advanceFrames} = createPlayer();
  player.setRate(2);
  expect(advanceFrames(9)).toBe(2);
});

test('stands still while paused', () => {
  const {player, advanceFrames} = createPlayer();
  player.seek(4);
  expect(advanceFrames(9)).toBe(4);
});

test('does not skip ahead after a stall', () => {
  const {player, advanceFrames} = createPlayer();
  player.setRate(1);
  expect(advanceFrames(2, 60_000)).toBeLessThan(1);
});

test('reports the end once', () => {
  const {player, advanceFrames, sendMessage} = createPlayer();
  player.setRate(4);
  advanceFrames(50);
  expect(
    sendMessage.mock.calls.filter(([message]) => message.type === 'ended'),
  ).toHaveLength(1);
});
