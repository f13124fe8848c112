import {downloadFile} from '../downloadFile';
import {pressButton} from '../previewPage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

test('acceptance 12: a free JSON export holds nights and workouts of the last 12 months only', async () => {
  const page = await openApp({days: 380});
  await pressButton(page, 'App settings');
  await pressButton(page, 'Export and restore');

  const {nights, workouts} = JSON.parse(await downloadFile(page, /^JSON/));

  for (const rows of [nights, workouts]) {
    const dates = rows.map(row => row.date).sort();
    expect(dates[0]).toMatch(/^2026-01-1[3-9]$/);
    expect(dates.at(-1)).toBe('2027-01-12');
  }
});
