export const reminders = {
  title: 'Reminders',
  subtitle: 'Notifications on this phone',
  type: {
    punchedIn: {
      title: 'While punched in',
      description: 'A silent notification with your site, your start time and a Punch out button.',
    },
    longPunch: {
      title: 'Forgotten punch out',
      description: 'When you’re still punched in after {{hours}} of work.',
    },
    monthlyCheck: {
      title: 'Monthly hours check',
      description: 'On the 16th, the day after your employer’s report is due.',
    },
  },
  note: 'Reminders work with no signal.',
  notificationsOff: 'Notifications are off for Aplomb, so nothing can remind you.',
  allowNotifications: 'Allow notifications',
  offer: {
    title: 'Never forget to punch out',
    message: 'Get a reminder when your day runs long, and end it from the notification.',
    accept: 'Remind me',
    decline: 'Not now',
  },
  notification: {
    punchedIn: 'Punched in since {{time}}',
    longPunchTitle: 'Still working?',
    longPunch: 'You punched in at {{time}} at {{site}}. That’s {{hours}} so far.',
    monthlyCheckTitle: 'Check your hours for {{period}}',
    monthlyCheck: 'Your employer’s report was due on the 15th. Compare it with your log.',
  },
};
