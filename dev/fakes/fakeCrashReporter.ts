import type {CrashReporter} from '../../src/services/system';

export class FakeCrashReporter implements CrashReporter {
  readonly records: {error: unknown; context: string}[] = [];
  isEnabled = true;

  record(error: unknown, context: string): void {
    if (this.isEnabled) {
      this.records.push({error, context});
    }
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
