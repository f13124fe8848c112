import {PAGE_MARGIN, PDF_COLORS, type PdfReport} from './pdfReport';

const PANEL_HEIGHT = 68;
const PANEL_GAP = 10;
const PANEL_PADDING = 12;

export interface Statistic {
  label: string;
  value: string;
  caption: string;
}

/** A row of equal panels, each with one large value. */
export function addStatistics(
  report: PdfReport,
  statistics: readonly Statistic[],
): void {
  const width =
    (report.contentWidth + PANEL_GAP) / statistics.length - PANEL_GAP;
  const bottom = report.cursorY - PANEL_GAP - PANEL_HEIGHT;
  statistics.forEach(({label, value, caption}, index) => {
    const x = PAGE_MARGIN + index * (width + PANEL_GAP);
    report.page.drawRectangle({
      x,
      y: bottom,
      width,
      height: PANEL_HEIGHT,
      color: PDF_COLORS.panel,
    });
    report.drawText(label, x + PANEL_PADDING, bottom + 50, {
      size: 9,
      color: PDF_COLORS.muted,
    });
    report.drawText(value, x + PANEL_PADDING, bottom + 27, {
      size: 19,
      isBold: true,
    });
    report.drawText(caption, x + PANEL_PADDING, bottom + 11, {
      size: 8.5,
      color: PDF_COLORS.muted,
    });
  });
  report.cursorY = bottom - 6;
}
