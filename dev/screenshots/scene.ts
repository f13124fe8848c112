import type {Page} from 'playwright-core';
import type {PreviewOptions} from '../preview/previewOptions';

/** A walk through the app. Each file in scenes/ exports a `scenes` array. */
export interface Scene {
  name: string;
  options?: Partial<PreviewOptions>;
  /** `capture` saves the present state in every variant, as `<scene>-<stateName>`. */
  run(page: Page, capture: (stateName: string) => Promise<void>): Promise<void>;
}
