import {setImmediate} from 'node:timers/promises';
import type {Entitlement} from '../common/schemas/purchases';
import {appActivated} from '../src/store/appLifecycle';
import {clockTicked, readClock} from '../src/store/clock/clockSlice';
import {connectivityChanged} from '../src/store/connectivity/connectivitySlice';
import {selectEntitlement} from '../src/store/entitlement/entitlementSelectors';
import {openAppStore} from '../src/store/openAppStore';
import type {AppStore} from '../src/store/storeTypes';
import {createPurchaseServices} from './createPurchaseServices';

type PurchaseServices = Awaited<ReturnType<typeof createPurchaseServices>>;

/** Drives the store as `useAppLifecycle` does. Each step resolves once its listeners have finished. */
export class PurchaseHarness {
  constructor(
    readonly services: PurchaseServices,
    public store: AppStore,
  ) {}

  getEntitlement(): Entitlement {
    return selectEntitlement(this.store.getState());
  }

  getTier(): Entitlement['tier'] {
    return this.getEntitlement().tier;
  }

  async activate(): Promise<void> {
    this.store.dispatch(appActivated());
    await setImmediate();
  }

  async advanceClock(durationMs: number): Promise<void> {
    this.services.clock.nowMs += durationMs;
    this.store.dispatch(clockTicked(readClock(this.services.clock)));
    await setImmediate();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.services.connectivity.setOnline(isOnline);
    this.store.dispatch(connectivityChanged(isOnline));
    await setImmediate();
  }

  /** Opens a new store on the same storage, without activating it. */
  async restart(closedDurationMs: number = 0): Promise<void> {
    this.services.clock.nowMs += closedDurationMs;
    this.store = await openAppStore(this.services);
  }
}

export async function openPurchaseHarness(): Promise<PurchaseHarness> {
  const services = await createPurchaseServices();
  const harness = new PurchaseHarness(services, await openAppStore(services));
  await harness.activate();
  return harness;
}
