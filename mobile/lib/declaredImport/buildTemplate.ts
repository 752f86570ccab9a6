import { i18n } from '@/i18n/i18n';

import type { Locale } from '../api/generated';

// Without a byte-order mark, Excel reads a CSV file as Windows-1252.
const BYTE_ORDER_MARK = '\uFEFF';
// Excel splits columns on the semicolon where the comma is the decimal separator.
const DELIMITERS = { en: ',', fr: ';' };

/** A CSV file with only the header, since an example row left in it would be imported. */
export function buildTemplate(locale: Locale) {
  const t = i18n.getFixedT(locale);
  const header = [
    t('declaredImport.template.periodHeader'),
    t('declaredImport.columns.employer'),
    t('declaredImport.columns.hours'),
  ];
  return {
    file: { fileName: t('declaredImport.template.fileName'), mimeType: 'text/csv' },
    text: `${BYTE_ORDER_MARK}${header.join(DELIMITERS[locale])}\r\n`,
  };
}
