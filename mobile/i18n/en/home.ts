export const home = {
  allSaved: 'All backed up',
  savedOnPhone: 'Saved on this phone',
  offers_one: 'Job offers, {{count}} unread',
  offers_other: 'Job offers, {{count}} unread',
  thisWeek: 'This week',
  travel: 'Travel',
  hoursMissing: '{{hours}} missing in {{period}}',
  hoursInExcess: '{{hours}} more than you logged in {{period}}',
  moreDifferences_one: '{{count}} older difference',
  moreDifferences_other: '{{count}} older differences',
  overlap: 'Some hours are logged twice',
  overlapHint: 'Two entries overlap this week. Fix one of them.',
};
