import readXlsxFile, { readSheetNames, type Row } from 'read-excel-file/node';
import { extractText } from 'unpdf';

/** Returns the text of all pages, with each run of whitespace as one space. */
export async function readPdfText(content: Buffer): Promise<string> {
  const { text } = await extractText(new Uint8Array(content), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

/** Returns each sheet's rows by sheet name, in the workbook's order. */
export async function readWorkbook(content: Buffer): Promise<Record<string, Row[]>> {
  const sheets: Record<string, Row[]> = {};
  for (const sheet of await readSheetNames(content)) {
    sheets[sheet] = await readXlsxFile(content, { sheet });
  }
  return sheets;
}
