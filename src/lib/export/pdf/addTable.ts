import sumBy from 'lodash/sumBy';
import {yieldToEventLoop} from '../../async/yieldToEventLoop';
import {
  PAGE_MARGIN,
  PDF_COLORS,
  type PdfReport,
  type TextStyle,
} from './pdfReport';

const BODY_STYLE: TextStyle = {size: 9.5};
const HEADER_STYLE: TextStyle = {
  size: 8.5,
  isBold: true,
  color: PDF_COLORS.muted,
};
const LINE_HEIGHT = 12;
const ROW_PADDING = 6;
const CELL_GAP = 14;
const ROWS_PER_CHUNK = 10;

export const TABLE_MIN_HEIGHT = 3 * (LINE_HEIGHT + ROW_PADDING);

export interface TableColumn {
  title: string;
  /** Relative to the other columns. */
  weight: number;
  align?: 'left' | 'right';
  /** For users' text, whose length is unknown. */
  isWrapped?: boolean;
}

/** Breaks at spaces, or inside a word that is wider than the column. */
function wrapText(report: PdfReport, text: string, width: number): string[] {
  const lines: string[] = [];
  let remainder = Array.from(text);
  while (remainder.length > 0) {
    let length = remainder.length;
    while (
      length > 1 &&
      report.measureText(remainder.slice(0, length).join(''), BODY_STYLE) >
        width
    ) {
      const spaceIndex = remainder.lastIndexOf(' ', length - 1);
      length = spaceIndex > 0 ? spaceIndex : length - 1;
    }
    lines.push(remainder.slice(0, length).join('').trim());
    remainder = remainder.slice(length);
  }
  return lines;
}

/** Repeats the header on each page, and yields to the event loop as it goes. */
export async function addTable(
  report: PdfReport,
  columns: readonly TableColumn[],
  rows: readonly string[][],
): Promise<void> {
  const unitWidth =
    report.contentWidth / sumBy(columns, column => column.weight);

  function drawRow(cells: string[][], style: TextStyle, height: number): void {
    let left = PAGE_MARGIN;
    columns.forEach(({weight, align = 'left'}, columnIndex) => {
      const x = align === 'left' ? left : left + weight * unitWidth - CELL_GAP;
      cells[columnIndex].forEach((line, lineIndex) =>
        report.drawText(
          line,
          x,
          report.cursorY - (lineIndex + 1) * LINE_HEIGHT,
          {...style, align},
        ),
      );
      left += weight * unitWidth;
    });
    report.cursorY -= height;
    report.drawRule(report.cursorY);
  }
  function drawHeader(): void {
    drawRow(
      columns.map(column => [column.title]),
      HEADER_STYLE,
      LINE_HEIGHT + ROW_PADDING,
    );
  }

  drawHeader();
  for (const [rowIndex, row] of rows.entries()) {
    const cells = row.map((text, index) =>
      columns[index].isWrapped
        ? wrapText(report, text, columns[index].weight * unitWidth - CELL_GAP)
        : [text],
    );
    const height =
      Math.max(...cells.map(lines => lines.length)) * LINE_HEIGHT + ROW_PADDING;
    if (report.ensureSpace(height)) {
      drawHeader();
    }
    drawRow(cells, BODY_STYLE, height);
    if (rowIndex % ROWS_PER_CHUNK === 0) {
      await yieldToEventLoop();
    }
  }
}
