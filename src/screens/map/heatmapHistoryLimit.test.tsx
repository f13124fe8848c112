import {act, waitFor} from '@testing-library/react-native';
import {grantPremium} from '../../../test/grantPremium';
import {FakeHealthSource} from '../../../test/fakes/fakeHealthSource';
import {createExportRecords} from '../../../test/openExportStore';
import {createMapServices, openMapTab} from '../../../test/openMapTab';
import {syncHealth} from '../../store/health/syncHealth';
import {getAppStore} from '../../store/openAppStore';

test('the heatmap draws the track of day 366 only with Premium', async () => {
  const services = await createMapServices(async () => ({pois: []}));
  const MapView = jest.fn(() => null);
  services.components.MapView = MapView;
  services.healthSource = new FakeHealthSource(createExportRecords([364, 365]));
  await (await getAppStore(services)).dispatch(syncHealth());
  const listLineIds = () =>
    MapView.mock.lastCall?.[0].polylines.map(line => line.id).sort();

  const store = await openMapTab(services);
  await waitFor(() =>
    expect(listLineIds()).toEqual([expect.stringContaining('day-364')]),
  );

  act(() => grantPremium(store));
  await waitFor(() =>
    expect(listLineIds()).toEqual([
      expect.stringContaining('day-364'),
      expect.stringContaining('day-365'),
    ]),
  );
});
