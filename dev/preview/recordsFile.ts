const CACHE_NAME = 'wakemile';
const RECORDS_URL = '/health-records.json';

/** Keeps a `HealthRecords` file in the browser, for the `file` scenario to read after a reload. */
export async function saveRecordsFile(text: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(RECORDS_URL, new Response(text));
}

export async function readRecordsFile(): Promise<string> {
  const response = await (await caches.open(CACHE_NAME)).match(RECORDS_URL);
  if (!response) {
    throw new Error('Scenario "file" requires a file loaded through the panel');
  }
  return response.text();
}
