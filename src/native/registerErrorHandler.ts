import once from 'lodash/once';
import {SECOND_MS} from '../lib/time/durations';
import type {QueuedCrashReporter} from './createCrashReporter';

export const STORAGE_TIMEOUT_MS = SECOND_MS;

/** Records uncaught errors, then passes them to React Native's handler, which ends the process on a fatal one. */
export function registerErrorHandler(crashReporter: QueuedCrashReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    crashReporter.record(error, isFatal ? 'fatalError' : 'uncaughtError');
    const forwardError = once(() => defaultHandler(error, isFatal));
    setTimeout(forwardError, STORAGE_TIMEOUT_MS);
    void crashReporter.waitForStorage().then(forwardError);
  });
}
