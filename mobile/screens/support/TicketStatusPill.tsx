import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pill';
import type { TicketStatus } from '@/lib/api/generated';

export const STATUS_TONES = { open: 'primary', answered: 'success', closed: 'neutral' } as const;

export function TicketStatusPill({ status }: { status: TicketStatus }) {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`support.status.${status}`)} />;
}
