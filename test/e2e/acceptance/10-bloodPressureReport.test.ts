import {readPdf} from '../../readPdf';
import {downloadFile} from '../downloadFile';
import {pressButton, pressTab} from '../previewPage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

test('acceptance 10: a 30-day report is shared as a PDF with the averages and the range chart', async () => {
  const page = await openApp({tier: 'premium', days: 40});
  await pressTab(page, 'Body');
  await pressTab(page, 'Blood pressure');
  const [screenAverage] = (
    await page.getByTestId('metric-bloodPressure').first().innerText()
  ).match(/\d+\/\d+/);
  await pressButton(page, /report/i);

  const {pageTexts, roundLineCount} = readPdf(
    await downloadFile(page, 'Share PDF'),
  );

  expect(pageTexts[0]).toContain('14 Dec 2026 – 12 Jan 2027');
  expect(pageTexts[0]).toMatch(new RegExp(`Average, mmHg\\s+${screenAverage}`));
  const dates = pageTexts
    .join('\n')
    .match(/\d+ \w+ \d{4}(?= \d\d:\d\d \d+ \d+$)/gm);
  expect(roundLineCount).toBe(2 * new Set(dates).size);
});
