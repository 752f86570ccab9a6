import readXlsxFile from 'read-excel-file/node';
import { extractText } from 'unpdf';

/** Returns the text of all pages, with each run of whitespace as one space. */
export async function readPdfText(content: Buffer): Promise<string> {
  const { text } = await extractText(new Uint8Array(content), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

/** Returns each sheet's rows by sheet name, in the workbook's order. */
export async function readWorkbook(content: Buffer) {
  const sheets = await readXlsxFile(content);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}
