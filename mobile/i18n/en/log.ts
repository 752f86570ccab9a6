export const log = {
  start: 'Start',
  end: 'End',
  returnTrip: 'Return trip',
  breakLabel: 'Unpaid break, in minutes',
  otherBreak: 'Other',
  breakMinutes: 'Break length',
  usualBreak: 'You usually take {{duration}}. Nothing is deducted until you tap it.',
  clockForward: 'Clocks go forward that night, so this shift is one hour shorter.',
  clockBack: 'Clocks go back that night, so this shift is one hour longer.',
  newSite: 'New site',
  noSites: 'You have no sites yet. Add the one you work at.',
  fieldsToFix_one: 'One field needs fixing. It’s marked in red.',
  fieldsToFix_other: '{{count}} fields need fixing. They’re marked in red.',
  violation: {
    overlap: 'These hours overlap {{site}}, {{date}}, {{times}}.',
    offline: 'You’re offline. Past weeks can be changed once you’re back online.',
    archived: 'Past years are archived and can’t be changed.',
    declarationCollision:
      'Both names have declared hours for {{period}}. Remove one of the two figures first.',
  },
  banner: {
    offline: 'You’re offline. What you save stays on this phone and will be sent later.',
    offlineEntries_one:
      'You’re offline. {{count}} entry is saved on this phone and will be sent later.',
    offlineEntries_other:
      'You’re offline. {{count}} entries are saved on this phone and will be sent later.',
    signedOut: 'Your hours are safe on this phone. Sign in again to back them up.',
    signIn: 'Get a new code',
    blocked_one: '{{count}} change needs you before it can be backed up.',
    blocked_other: '{{count}} changes need you before they can be backed up.',
    review: 'See what to fix',
  },
};
