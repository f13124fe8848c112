import {grantPremium} from '../../../test/grantPremium';
import {
  openCompanionStore,
  settleCompanions,
} from '../../../test/openCompanionStore';
import {syncHealth} from '../health/syncHealth';
import {eraseAppData} from '../settings/eraseAppData';
import {updateSettings} from '../settings/settingsSlice';

const listDetailLabels = ({widgets}) =>
  widgets.snapshot.content.details.map(detail => detail.label);

test.each([
  ['lowRecovery', 'Rest', 'rest'],
  ['threeNights', 'Learning', null],
  ['noHrv', 'No call', null],
  ['accessDenied', 'No access', null],
  [undefined, 'No data', null],
])(
  'a sync of %s stores a snapshot titled %s',
  async (scenario, title, recommendation) => {
    const {services} = await openCompanionStore(scenario);

    expect(services.widgets.snapshot).toMatchObject({
      date: '2027-01-12',
      content: {title, recommendation},
    });
  },
);

test('a learning snapshot counts the nights', async () => {
  const {services} = await openCompanionStore('threeNights');

  expect(services.widgets.snapshot.content.headline).toBe('3/14 nights so far');
});

test('hidden ring scores leave the rings and their spoken label', async () => {
  const {store, services} = await openCompanionStore('lowRecovery');
  await store.dispatch(updateSettings({areRingScoresVisible: false}));
  await settleCompanions(store);

  const {rings, accessibilityLabel} = services.widgets.snapshot.content;
  expect(rings[0]).toMatchObject({scoreText: null, ratio: 0.25});
  expect(accessibilityLabel).toContain('Recovery, Below your usual');
});

test('today’s session appears only with Premium', async () => {
  const {store, services} = await openCompanionStore('established');
  expect(listDetailLabels(services)).not.toContain('Today’s session');

  grantPremium(store);
  await settleCompanions(store);
  expect(listDetailLabels(services)).toContain('Today’s session');
});

test('a sync that changes nothing redraws nothing', async () => {
  const {store, services} = await openCompanionStore('threeNights');
  const {updateCount} = services.widgets;
  await store.dispatch(syncHealth());
  await settleCompanions(store);

  expect(services.widgets.updateCount).toBe(updateCount);
});

test('a failed write is repeated after the next sync', async () => {
  const {store, services} = await openCompanionStore('lowRecovery');
  jest
    .spyOn(services.widgets, 'setSnapshot')
    .mockRejectedValueOnce(new Error('Disk full'));
  await store.dispatch(updateSettings({areRingScoresVisible: false}));
  await settleCompanions(store);
  await store.dispatch(syncHealth());
  await settleCompanions(store);

  expect(services.widgets.snapshot.content.rings[0].scoreText).toBeNull();
});

test('erasing the app’s data deletes the snapshot', async () => {
  const {store, services} = await openCompanionStore('threeNights');
  await store.dispatch(eraseAppData());
  await settleCompanions(store);

  expect(services.widgets.snapshot).toBeNull();
});
