import { useTranslation } from 'react-i18next';

import { AnimatedCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { PunchRecord } from '@/lib/domain/records';

const METERS_PER_KM = 1000;

function PunchRow({ punch }: { punch: PunchRecord }) {
  const { t } = useTranslation();
  const { formatDistance, formatInstant, formatInstantTime, formatNumber } = useFormat();
  const formatSpan = (from: string, to: string | undefined) =>
    to
      ? `${formatInstantTime(from)} – ${formatInstantTime(to)}`
      : t('entry.punch.open', { time: formatInstantTime(from) });

  function describePosition({ siteDistanceMeters: meters, inLat, source }: PunchRecord): string {
    if (meters !== undefined) {
      const distance =
        meters < METERS_PER_KM
          ? t('entry.punch.meters', { meters: formatNumber(meters, 0) })
          : formatDistance(meters / METERS_PER_KM);
      return t('entry.punch.distance', { distance });
    }
    if (source === 'geofence') return t('entry.punch.automatic');
    return t(inLat === undefined ? 'entry.punch.noPosition' : 'entry.punch.position');
  }

  const { inAt, outAt } = punch;
  const spansDates = !!outAt && outAt.slice(0, 10) !== inAt.slice(0, 10);
  const breakLines = punch.breaks.map(({ startAt, endAt }) =>
    t('entry.punch.break', { times: formatSpan(startAt, endAt) }),
  );
  return (
    <ListRow
      isCompact
      icon="clock"
      tone="success"
      title={
        spansDates
          ? `${formatInstant(inAt, 'short')} – ${formatInstant(outAt, 'short')}`
          : formatSpan(inAt, outAt)
      }
      subtitle={[describePosition(punch), ...breakLines].join('\n')}
    />
  );
}

export function PunchEvidenceCard({ punches }: { punches: PunchRecord[] }) {
  const { t } = useTranslation();
  if (punches.length === 0) return null;
  const orderedPunches = [...punches].sort((a, b) => Date.parse(a.inAt) - Date.parse(b.inAt));
  return (
    <AnimatedCard>
      <SectionHeader isInCard title={t('entry.punch.title')} />
      {orderedPunches.map((punch) => (
        <PunchRow key={punch.id} punch={punch} />
      ))}
      <Text variant="caption">{t('entry.punch.hint')}</Text>
    </AnimatedCard>
  );
}
