import memoize from 'lodash/memoize';
import {
  PDFName,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib/cjs';

export const MISSING_GLYPH = '?';

/** An embedded font that lays out each distinct text once; tables repeat most of theirs. */
export class ReportFont {
  hasMissingGlyphs = false;
  private readonly codePoints: Set<number>;

  readonly encodeText = memoize((text: string) =>
    this.font.encodeText(this.replaceMissingGlyphs(text)),
  );
  /** The width at a size of 1. */
  readonly getUnitWidth = memoize((text: string) =>
    this.font.widthOfTextAtSize(this.replaceMissingGlyphs(text), 1),
  );

  private constructor(
    private readonly font: PDFFont,
    readonly resourceName: string,
  ) {
    this.codePoints = new Set(font.getCharacterSet());
  }

  static async embed(
    document: PDFDocument,
    resourceName: string,
    fontBase64: string,
  ): Promise<ReportFont> {
    // Without ligatures, copied text equals the original.
    return new ReportFont(
      await document.embedFont(fontBase64, {
        subset: true,
        features: {liga: false},
      }),
      resourceName,
    );
  }

  /** `PDFPage.drawText` would add another font resource for every call. */
  addToPage(page: PDFPage): void {
    page.node.setFontDictionary(PDFName.of(this.resourceName), this.font.ref);
  }

  private replaceMissingGlyphs(text: string): string {
    const drawableText = Array.from(text, character =>
      this.codePoints.has(character.codePointAt(0)!)
        ? character
        : MISSING_GLYPH,
    ).join('');
    this.hasMissingGlyphs ||= drawableText !== text;
    return drawableText;
  }
}
