export const TICKET_STATUS_STYLES = {
  open: { tone: 'primary', icon: 'send' },
  answered: { tone: 'success', icon: 'message-square' },
  closed: { tone: 'neutral', icon: 'check' },
} as const;
