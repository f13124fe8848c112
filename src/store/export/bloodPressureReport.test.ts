import range from 'lodash/range';
import {parse as parseCsv} from 'papaparse';
import {grantPremium} from '../../../test/grantPremium';
import {
  createExportRecords,
  getReadingTimeMs,
  openExportStore,
} from '../../../test/openExportStore';
import {readPdf} from '../../../test/readPdf';
import {insertReadingTag} from '../../db/user/bloodPressureTagRepository';
import {exportBloodPressureReport} from './exportThunks';

const RANGE = {startDate: '2026-10-05', endDate: '2027-01-12'};

function createReadings(dayAges) {
  return createExportRecords(dayAges).bloodPressureReadings;
}

async function exportReport(format, bloodPressureReadings, tags = []) {
  const {store, databases, readSharedFile} = await openExportStore({
    bloodPressureReadings,
  });
  grantPremium(store);
  for (const tag of tags) {
    await insertReadingTag(databases.user, {
      readingTimeMs: getReadingTimeMs(1),
      tag,
    });
  }
  await store.dispatch(exportBloodPressureReport(format, RANGE));
  return readSharedFile();
}

test('a free user gets no report', async () => {
  const {store} = await openExportStore();

  expect(await store.dispatch(exportBloodPressureReport('pdf', RANGE))).toBe(
    'locked',
  );
});

test('an invalid reading is listed but not averaged', async () => {
  const [valid, other] = createReadings([1, 2]);

  const [text] = readPdf(
    await exportReport('pdf', [
      valid,
      {...other, systolic: 70, diastolic: 110},
    ]),
  ).pageTexts;

  expect(text).toMatch(/Average, mmHg\s+128\/82\s+1 reading/);
  expect(text).toMatch(/70\s+110\s+INVALID/);
});

test('the chart has a systolic and a diastolic bar for each day with a reading', async () => {
  const {roundLineCount} = readPdf(
    await exportReport('pdf', createReadings([1, 2, 5])),
  );

  expect(roundLineCount).toBe(6);
});

test('every reading in the range is listed, with the table header on each page', async () => {
  const {pageTexts} = readPdf(
    await exportReport('pdf', createReadings(range(120))),
  );

  expect(pageTexts.join('\n').match(/08:00\s+128\s+82/g)).toHaveLength(100);
  expect(pageTexts.length).toBeGreaterThan(2);
  expect(
    pageTexts.filter(text => !/Date\s+Time\s+Systolic/.test(text)),
  ).toEqual([]);
});

test('tags stay text in the PDF, and a missing glyph is explained', async () => {
  const [text] = readPdf(
    await exportReport('pdf', createReadings([1]), ['=1+1', '<b>', 'кофе ☕']),
  ).pageTexts;

  expect(text).toContain('=1+1, <b>, кофе ?');
  expect(text).toContain('font lacks');
});

test.each([
  ['=1+1', "'=1+1"],
  ['<b>', '<b>'],
  ['кофе ☕', 'кофе ☕'],
  ['a, "b"', 'a, "b"'],
])('the tag %s is the CSV text %s', async (tag, expected) => {
  const {data} = parseCsv(
    (await exportReport('csv', createReadings([1]), [tag])).toString(),
    {header: true},
  );

  expect(data[0]).toMatchObject({
    date: '2027-01-11',
    systolic: '128',
    tags: expected,
  });
});
