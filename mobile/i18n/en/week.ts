export const week = {
  previous: 'Previous week',
  next: 'Next week',
  thisWeek: 'This week',
  lastWeek: 'Last week',
  chooseDate: 'Go to a date',
  backToThisWeek: 'Back to this week',
  addHours: 'Add hours',
  addHoursOn: 'Add hours on {{date}}',
  noHours: 'No hours',
  overtime: '{{hours}} OT',
  deletedHere: 'Deleted on this phone',
  overlapNotice:
    'Some entries cover the same hours. Change or delete one of them before you send a report.',
  draft: 'Your changes for {{date}} aren’t saved yet.',
  continueDraft: 'Finish this entry',
  state: {
    synced: 'Backed up',
    local: 'On phone',
    rejected: 'Not accepted',
    conflict: '2 versions',
    overlap: 'Overlap',
  },
};
