import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { StatTile } from '@/components/Figure';
import { TileRow } from '@/components/TileRow';
import { useFormat } from '@/hooks/useFormat';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import { getClockChangeMinutes } from '@/lib/domain/shift';
import type { EntryPreview } from '@/lib/operations/buildEntry';

/** The hours and km of an entry preview, or the rule that it breaks. */
export function ShiftSummary({ preview }: { preview: EntryPreview | undefined }) {
  const { t } = useTranslation();
  const { formatHours, formatDistance } = useFormat();
  const { describeViolation } = useViolationMessage();
  if (preview?.violation) {
    return <Banner tone="danger" message={describeViolation(preview.violation)} />;
  }
  const entry = preview?.entry;
  const clockChangeMinutes = entry ? getClockChangeMinutes(entry) : 0;
  return (
    <>
      <TileRow>
        <StatTile
          tone="primary"
          label={t('common.regular')}
          value={entry ? formatHours(entry.regularHours) : '–'}
        />
        <StatTile
          tone="overtime"
          label={t('common.overtime')}
          value={entry ? formatHours(entry.overtimeHours) : '–'}
        />
        <StatTile label={t('log.returnTrip')} value={entry ? formatDistance(entry.km) : '–'} />
      </TileRow>
      {clockChangeMinutes !== 0 && (
        <Banner
          icon="clock"
          message={t(clockChangeMinutes > 0 ? 'log.clockBack' : 'log.clockForward')}
        />
      )}
    </>
  );
}
