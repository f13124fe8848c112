import {SECOND_MS} from '../../../lib/time/durations';

const RETRY_DELAYS_MS = [SECOND_MS, 4 * SECOND_MS, 16 * SECOND_MS];

/** The error class varies with the Android version, so only the message identifies a rate limit. */
function isQuotaError(error: unknown): boolean {
  return error instanceof Error && /quota|rate.?limit/i.test(error.message);
}

/** Rejects once the delays are used up; the next sync then resumes from its stored progress. */
export async function retryOnQuotaError<Result>(
  request: () => Promise<Result>,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await request();
    } catch (error) {
      if (!isQuotaError(error)) {
        throw error;
      }
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
  return request();
}
