import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/themes';
import type { ReportFormat, ReportStatus } from '@/lib/api/generated';

export const FORMAT_ICONS: Record<ReportFormat, IconName> = { xlsx: 'grid', pdf: 'file-text' };

export const STATUS_APPEARANCES: Record<ReportStatus, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'clock', tone: 'warning' },
  sent: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-triangle', tone: 'danger' },
};
