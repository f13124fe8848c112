import fontkit from '@pdf-lib/fontkit';
import {
  beginText,
  endText,
  moveText,
  setFillingColor,
  setFontAndSize,
  showText,
  PageSizes,
  PDFDocument,
  rgb,
  type Color,
  type PDFPage,
} from 'pdf-lib/cjs';
import {
  REGULAR_FONT_BASE64,
  SEMIBOLD_FONT_BASE64,
} from '../../../assets/fonts/fonts.generated';
import {i18n} from '../../../i18n';
import type {UnitSystem} from '../../../models/settings';
import {MISSING_GLYPH, ReportFont} from './reportFont';

const t = i18n.getFixedT(null, 'exports');

export const PAGE_MARGIN = 48;
const FOOTER_HEIGHT = 24;

export const PDF_COLORS = {
  text: rgb(0.08, 0.09, 0.12),
  muted: rgb(0.36, 0.39, 0.44),
  rule: rgb(0.85, 0.88, 0.9),
  panel: rgb(0.94, 0.96, 0.97),
  red: rgb(0.86, 0.2, 0.29),
  blue: rgb(0, 0.44, 0.81),
};

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: Color;
  align?: 'left' | 'center' | 'right';
}

/** A document that is filled from the top of each page down. `cursorY` is in PDF points from the bottom edge. */
export class PdfReport {
  page!: PDFPage;
  cursorY = 0;

  private constructor(
    private readonly document: PDFDocument,
    private readonly fonts: {regular: ReportFont; bold: ReportFont},
    private readonly pageSize: [number, number],
  ) {
    this.addPage();
  }

  /** Imperial units imply US Letter paper. */
  static async create(
    title: string,
    subtitle: string,
    unitSystem: UnitSystem,
  ): Promise<PdfReport> {
    const document = await PDFDocument.create();
    document.registerFontkit(fontkit);
    document.setTitle(title);
    document.setCreator(i18n.t('appName'));
    const fonts = {
      regular: await ReportFont.embed(document, 'Regular', REGULAR_FONT_BASE64),
      bold: await ReportFont.embed(document, 'Bold', SEMIBOLD_FONT_BASE64),
    };
    const report = new PdfReport(
      document,
      fonts,
      unitSystem === 'imperial' ? PageSizes.Letter : PageSizes.A4,
    );
    report.addLine(title, {size: 22, isBold: true});
    report.addLine(subtitle, {size: 11, color: PDF_COLORS.muted});
    return report;
  }

  get contentWidth(): number {
    return this.pageSize[0] - 2 * PAGE_MARGIN;
  }

  /** Starts a page unless `height` fits on this one, and returns true if it did. */
  ensureSpace(height: number): boolean {
    const isPageFull = this.cursorY - height < PAGE_MARGIN + FOOTER_HEIGHT;
    if (isPageFull) {
      this.addPage();
    }
    return isPageFull;
  }

  measureText(text: string, style: TextStyle): number {
    return this.getFont(style).getUnitWidth(text) * style.size;
  }

  drawText(text: string, x: number, y: number, style: TextStyle): void {
    const {size, color = PDF_COLORS.text, align = 'left'} = style;
    const font = this.getFont(style);
    const offset =
      align === 'left'
        ? 0
        : this.measureText(text, style) / (align === 'center' ? 2 : 1);
    this.page.pushOperators(
      beginText(),
      setFillingColor(color),
      setFontAndSize(font.resourceName, size),
      moveText(x - offset, y),
      showText(font.encodeText(text)),
      endText(),
    );
  }

  drawRule(y: number, startX: number = PAGE_MARGIN): void {
    this.page.drawLine({
      start: {x: startX, y},
      end: {x: PAGE_MARGIN + this.contentWidth, y},
      thickness: 0.5,
      color: PDF_COLORS.rule,
    });
  }

  addLine(text: string, style: TextStyle): void {
    this.ensureSpace(style.size * 1.5);
    this.drawText(text, PAGE_MARGIN, this.cursorY - style.size, style);
    this.cursorY -= style.size * 1.5;
  }

  /** Keeps the heading on the same page as `contentHeight` of what follows. */
  addHeading(text: string, contentHeight: number): void {
    this.cursorY -= 18;
    this.ensureSpace(20 + contentHeight);
    this.addLine(text, {size: 13, isBold: true});
  }

  addNote(text: string): void {
    this.addLine(text, {size: 8.5, color: PDF_COLORS.muted});
  }

  /** Adds `footerText` and the page number to every page. */
  save(footerText: string): Promise<Uint8Array> {
    if (this.fonts.regular.hasMissingGlyphs) {
      this.cursorY -= 6;
      this.addNote(t('pdf.missingGlyphs', {glyph: MISSING_GLYPH}));
    }
    const pages = this.document.getPages();
    const style = {size: 8, color: PDF_COLORS.muted};
    pages.forEach((page, index) => {
      this.page = page;
      this.drawText(footerText, PAGE_MARGIN, PAGE_MARGIN - 8, style);
      this.drawText(
        t('pdf.pageNumber', {page: index + 1, pageCount: pages.length}),
        PAGE_MARGIN + this.contentWidth,
        PAGE_MARGIN - 8,
        {...style, align: 'right'},
      );
    });
    return this.document.save();
  }

  private addPage(): void {
    this.page = this.document.addPage(this.pageSize);
    this.cursorY = this.pageSize[1] - PAGE_MARGIN;
    Object.values(this.fonts).forEach(font => font.addToPage(this.page));
  }

  private getFont({isBold}: TextStyle): ReportFont {
    return isBold ? this.fonts.bold : this.fonts.regular;
  }
}
