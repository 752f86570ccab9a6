import { mergeEntryVersions } from './entryMerge';

const base = {
  notes: '',
  regularHours: 5,
  overtimeHours: 0,
  isManualOvertime: false,
  updatedAt: 'a',
};
const versions = {
  base,
  none: null,
  resplit: { ...base, regularHours: 3, overtimeHours: 2, updatedAt: 'b' },
  manualSplit: { ...base, regularHours: 3, overtimeHours: 2, isManualOvertime: true },
  edited: { ...base, notes: 'Dalle' },
  editedLater: { ...base, notes: 'Dalle', updatedAt: 'c' },
};

test.each([
  ['base', 'edited', 'editedLater', 'takeRemote'],
  ['base', 'resplit', 'edited', 'takeRemote'],
  ['base', 'resplit', 'none', 'takeRemote'],
  ['base', 'edited', 'resplit', 'keepLocal'],
  ['base', 'none', 'resplit', 'keepLocal'],
  ['base', 'edited', 'manualSplit', 'conflict'],
  ['base', 'edited', 'none', 'conflict'],
  ['none', 'base', 'edited', 'conflict'],
  ['none', 'base', 'resplit', 'takeRemote'],
])('base %s, local %s and remote %s give %s', (baseName, localName, remoteName, expected) => {
  expect(mergeEntryVersions(versions[baseName], versions[localName], versions[remoteName])).toBe(
    expected,
  );
});
