import { createEntryRecord } from '@/test/entryRecord';

import { listDifferingFields } from './entryDifferences';
import { hasSameEnteredContent } from './entryMerge';

const ENTRY = createEntryRecord();

function changeValue(value: unknown) {
  if (Array.isArray(value)) return [...value, 'added'];
  if (typeof value === 'boolean') return !value;
  return typeof value === 'number' ? value + 1 : `${value}x`;
}

test.each(Object.entries(ENTRY).filter(([name]) => name !== 'id'))(
  'a change of %s is shown exactly if it can cause a conflict',
  (name, value) => {
    const other = { ...ENTRY, [name]: changeValue(value) };
    expect(listDifferingFields(ENTRY, other).length === 0).toBe(
      hasSameEnteredContent(ENTRY, other),
    );
  },
);

test('a later end shows the end and the hours only', () => {
  const other = createEntryRecord({ end: '16:00', overtimeHours: 1 });
  expect(listDifferingFields(ENTRY, other)).toEqual(['end', 'hours']);
});

test('beside a deletion, the entry shows what would be lost', () => {
  const entry = createEntryRecord({ photoIds: ['photo'] });
  expect(listDifferingFields(entry, null)).toEqual(['start', 'end', 'hours', 'site', 'photos']);
});
