import {z} from 'zod';
import {HEALTH_SCENARIOS} from '../health/scenarios';

const flagSchema = z.stringbool().default(false);

/** The preview's URL parameters. */
export const previewOptionsSchema = z.object({
  /** `file` serves the records file that the panel loaded. */
  scenario: z.enum([...HEALTH_SCENARIOS, 'file']).default('established'),
  /** Days of synthetic history. */
  days: z.coerce.number().int().positive().optional(),
  tier: z.enum(['free', 'premium']).default('free'),
  offline: flagSchema,
  /** Starts as a fresh install does. */
  onboarding: flagSchema,
  /** The clock's starting time, in ISO 8601; it runs on from there. */
  now: z.string().optional(),
  locale: z.enum(['en-GB', 'en-US']).default('en-GB'),
  location: z
    .enum(['granted', 'denied', 'blocked', 'unavailable'])
    .default('granted'),
  lat: z.coerce.number().optional(),
  lon: z.coerce.number().optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(search: string): PreviewOptions {
  return previewOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(search)),
  );
}

export function toSearchString(options: Partial<PreviewOptions>): string {
  const entries = Object.entries(options).filter(
    ([, value]) => value !== undefined,
  );
  return `?${new URLSearchParams(entries.map(([key, value]) => [key, String(value)]))}`;
}
