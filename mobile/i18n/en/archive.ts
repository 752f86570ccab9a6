export const archive = {
  subtitle: 'Past years, kept with no time limit',
  entryCount_one: '{{count}} entry',
  entryCount_other: '{{count}} entries',
  emptyTitle: 'No past years yet',
  emptyMessage:
    'Each January, last year’s hours move here. They stay for as long as you keep your account.',
  openWeek: 'See this week',
};
