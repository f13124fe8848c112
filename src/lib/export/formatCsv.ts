import {unparse} from 'papaparse';
import type {ExportRow} from './exportRows';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsv(rows: ExportRow[]): string {
  return `${BYTE_ORDER_MARK}${unparse(rows, {escapeFormulae: /^[=+\-@\t\r]/})}\r\n`;
}
