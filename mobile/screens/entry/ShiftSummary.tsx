import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { StatTile } from '@/components/Figure';
import { TileRow } from '@/components/TileRow';
import { useFormat } from '@/hooks/useFormat';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import { getClockChangeMinutes } from '@/lib/domain/shift';
import type { EntryPreview } from '@/lib/operations/buildEntry';

/** The most characters that fit a third of a card at full size, as in "124 km". */
const MAX_FULL_SIZE_LENGTH = 6;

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
  const regularText = entry ? formatHours(entry.regularHours) : '–';
  const overtimeText = entry ? formatHours(entry.overtimeHours) : '–';
  const distanceText = entry ? formatDistance(entry.km) : '–';
  const isCompact = [regularText, overtimeText, distanceText].some(
    (text) => text.length > MAX_FULL_SIZE_LENGTH,
  );
  return (
    <>
      <TileRow>
        <StatTile
          tone="primary"
          label={t('common.regular')}
          value={regularText}
          isCompact={isCompact}
        />
        <StatTile
          tone="overtime"
          label={t('common.overtime')}
          value={overtimeText}
          isCompact={isCompact}
        />
        <StatTile label={t('log.returnTrip')} value={distanceText} isCompact={isCompact} />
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
