import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { playHaptic } from '@/components/haptics';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { useToast } from '@/components/Toast';
import { usePunchActions } from '@/hooks/usePunchActions';
import type { RunningPunch } from '@/hooks/usePunchState';
import { isOnBreak } from '@/lib/domain/punch';

import { PunchTimer } from './PunchTimer';

const ON_SITE_METERS = 300;

function StatusPill({ punch }: Pick<RunningPunch, 'punch'>) {
  const { t } = useTranslation();
  if (isOnBreak(punch)) return <Pill tone="warning" icon="coffee" label={t('punch.onBreak')} />;
  if (!punch.isFromThisPhone) return <Pill icon="smartphone" label={t('punch.otherPhone')} />;
  const isOnSite = (punch.siteDistanceMeters ?? Infinity) <= ON_SITE_METERS;
  const label = t(isOnSite ? 'punch.onSite' : 'punch.punchedIn');
  return <Pill tone="success" icon="check-circle" label={label} />;
}

interface RunningPunchCardProps {
  runningPunch: RunningPunch;
  onPunchOut: () => void;
}

export function RunningPunchCard({ runningPunch, onPunchOut }: RunningPunchCardProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { startBreak, endBreak } = usePunchActions();
  const { punch, site, regularHoursLeft } = runningPunch;
  const isPaused = isOnBreak(punch);

  function toggleBreak() {
    playHaptic('impact');
    (isPaused ? endBreak : startBreak)(punch.id).catch(toast.showError);
  }

  return (
    <Card>
      <ListRow
        isCompact
        title={site?.name ?? t('punch.deletedSite')}
        subtitle={site?.employer}
        trailing={<StatusPill punch={punch} />}
      />
      <PunchTimer punch={punch} regularHoursLeft={regularHoursLeft} />
      <Row gap="md" flexWrap="wrap">
        <Column flexGrow={1}>
          <Button
            size="punch"
            variant={isPaused ? 'tinted' : 'muted'}
            icon={isPaused ? 'play' : 'coffee'}
            label={t(isPaused ? 'punch.resume' : 'punch.break')}
            onPress={toggleBreak}
          />
        </Column>
        <Column flexGrow={3}>
          <Button size="punch" icon="square" label={t('punch.punchOut')} onPress={onPunchOut} />
        </Column>
      </Row>
    </Card>
  );
}
