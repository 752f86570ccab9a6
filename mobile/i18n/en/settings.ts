export const settings = {
  workSection: 'Hours and distance',
  displaySection: 'Display',
  dataSection: 'Your data',
  accountSection: 'Account',
  automaticHoursMode: {
    off: 'Off',
    remind: 'Reminds you to punch',
    punch: 'Punches for you',
  },
  remindersHint: 'Punching out, checking your hours',
  threshold: 'Overtime after',
  thresholdHint: 'Per day and employer. Days already logged don’t change.',
  distanceUnit: 'Distances',
  kilometres: 'Kilometres',
  miles: 'Miles',
  language: 'Language',
  french: 'Français',
  english: 'English',
  theme: 'Theme',
  themes: {
    system: 'Like my phone',
    light: 'Light',
    dark: 'Dark',
  },
  download: 'Download my data',
  downloadHint: 'Every record and photo, in one file',
  downloading: 'Preparing your file…',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage:
    'Everything is backed up. Reminders and automatic hours stop until you sign in again.',
  signOutBackupUnknown:
    'Anything that isn’t backed up yet stays only on this phone until you sign in here again.',
  signOutUnsent_one:
    '{{count}} change isn’t backed up yet. It stays only on this phone until you sign in here again.',
  signOutUnsent_other:
    '{{count}} changes aren’t backed up yet. They stay only on this phone until you sign in here again.',
  signOutOthers: 'Sign out my other phones',
  signOutOthersHint: 'If you lost or sold a phone',
  signOutOthersTitle: 'Sign out your other phones?',
  signOutOthersMessage:
    'They can no longer reach your account without a new code. What is already stored on them stays there.',
  signOutOthersConfirm: 'Sign them out',
  signOutOthersDone: 'Your other phones are signed out',
  deletion: {
    title: 'Delete my account and data',
    screenTitle: 'Delete account',
    warning: 'This can’t be undone',
    scope:
      'Your hours, sites, photos, expenses, reports and messages are erased from this phone right away, then from our server. Its backups are erased once they are 30 days old.',
    advice: 'Your log is your proof if wages are owed to you. Download a copy first.',
    offline: 'You’re offline. Deleting your account needs a connection.',
    confirmTitle: 'Delete everything for good?',
    confirmMessage: 'No one can bring your log back afterwards.',
    confirm: 'Delete everything',
    done: 'Your account is deleted',
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'In plain words',
    employer: {
      title: 'Your employer sees nothing',
      text: 'Your log belongs to you. Nothing goes to an employer, a union or the CCQ unless you send it to their address yourself.',
    },
    stored: {
      title: 'What is kept',
      text: 'Your email, profile, sites, hours, punches, declared hours, expenses, photos, reports, job alert choices and support messages. They are on your phone and backed up on Aplomb’s server over an encrypted connection.',
    },
    position: {
      title: 'Your position',
      text: 'It is read while the app is open, and kept only with a punch or a pin that you place.\n\nIf you turn on automatic hours, your phone reports when you arrive at or leave one of your sites, even while the app is closed. At each departure, Aplomb then reads your position once to check that you just left, and neither keeps nor sends it. Your route is never recorded.',
    },
    others: {
      title: 'Who else is involved',
      text: 'Mapbox draws the maps, so it sees which area is shown. If the app crashes or hits an error, Firebase gets a technical report with none of your log. Emails and texts go through a delivery service. There are no ads, and nothing is sold.',
    },
    control: {
      title: 'You decide',
      text: 'In Settings you can download everything, or delete your account and all its data, whenever you want.',
    },
  },
  about: {
    title: 'About Aplomb',
    version: 'Version {{version}}',
    credits: 'Data credits',
    independence:
      'Aplomb is independent. It is not affiliated with the Commission de la construction du Québec (CCQ).',
    towns: {
      title: 'Towns and their positions',
      text: 'GeoNames (geonames.org), CC BY 4.0',
    },
    maps: {
      title: 'Maps',
      text: '©\u00A0Mapbox, ©\u00A0OpenStreetMap contributors',
    },
    trades: {
      title: 'Trades, regions and periods',
      text: 'CCQ publications and Québec regulations',
    },
    design: {
      title: 'Typeface and icons',
      text: 'Inter (SIL OFL 1.1), Feather (MIT)',
    },
  },
};
