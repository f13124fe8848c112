import {readFile} from 'node:fs/promises';
import {inspectHealthRecords} from '../health/inspectHealthRecords';
import {parseHealthRecordsFile} from '../health/parseHealthRecordsFile';

async function inspectHealthFile(filePath: string | undefined): Promise<void> {
  if (!filePath) {
    throw new Error('Usage: npm run inspect:health -- FILE');
  }
  const {days, skippedRecordCount} = await inspectHealthRecords(
    parseHealthRecordsFile(await readFile(filePath, 'utf8')),
  );
  if (skippedRecordCount > 0) {
    console.error(
      `Skipped ${skippedRecordCount} records with impossible values`,
    );
  }
  console.log(JSON.stringify(days, null, 2));
}

inspectHealthFile(process.argv[2]).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
