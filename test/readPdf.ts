import {execFileSync} from 'node:child_process';

const READER_SCRIPT = `
  import {readFileSync} from 'node:fs';
  import {extractText, getDocumentProxy, getResolvedPDFJS} from 'unpdf';
  // PDF.js needs this to load a font, and without it ends the operator list early. Node 20 lacks it.
  ArrayBuffer.prototype.transferToFixedLength ??= function (length) { return this.slice(0, length); };
  const pdf = await getDocumentProxy(new Uint8Array(readFileSync(0)), {verbosity: 0});
  const {OPS} = await getResolvedPDFJS();
  const {fnArray, argsArray} = await (await pdf.getPage(1)).getOperatorList();
  const roundLineCount = fnArray.filter((operator, index) => operator === OPS.setLineCap && argsArray[index][0] === 1).length;
  console.log(JSON.stringify({pageTexts: (await extractText(pdf)).text, roundLineCount}));
`;

export interface PdfContent {
  pageTexts: string[];
  /** Lines with round caps on the first page: the bars of the range chart. */
  roundLineCount: number;
}

/** Reads a PDF with PDF.js, in a child process because it is an ES module. */
export function readPdf(bytes: Uint8Array): PdfContent {
  return JSON.parse(
    execFileSync(
      process.execPath,
      ['--input-type=module', '--eval', READER_SCRIPT],
      {input: bytes, encoding: 'utf8'},
    ),
  );
}
