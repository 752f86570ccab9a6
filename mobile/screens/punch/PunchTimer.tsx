import { useTranslation } from 'react-i18next';

import { Column } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { RunningPunch } from '@/hooks/usePunchState';
import { useClockValue } from '@/hooks/useToday';
import { getWorkedMs } from '@/lib/domain/punch';
import { getOvertimeStart } from '@/lib/domain/punchProgress';

function formatDuration(seconds: number): string {
  const padDigits = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${padDigits(seconds / 60)}:${padDigits(seconds)}`;
}

/** The only component that renders every second. */
function WorkedTime({ punch }: Pick<RunningPunch, 'punch'>) {
  const seconds = useClockValue((now) => Math.floor(getWorkedMs(punch, now) / 1000));
  return (
    <Text variant="display" align="center" role="timer">
      {formatDuration(seconds)}
    </Text>
  );
}

export function PunchTimer({ punch, regularHoursLeft }: Omit<RunningPunch, 'site'>) {
  const { t } = useTranslation();
  const { formatInstantTime } = useFormat();
  const workedHours = useClockValue((now) => Math.floor(getWorkedMs(punch, now) / 60_000)) / 60;
  const overtimeStart = useClockValue((now) =>
    formatInstantTime(getOvertimeStart(punch, regularHoursLeft, now)),
  );
  const overtimeHours = Math.max(0, workedHours - regularHoursLeft);
  const times = { start: formatInstantTime(punch.inAt), overtimeStart };

  return (
    <>
      <Column>
        <WorkedTime punch={punch} />
        <Text variant="caption" align="center">
          {t(workedHours >= regularHoursLeft ? 'punch.inOvertime' : 'punch.beforeOvertime', times)}
        </Text>
      </Column>
      <ProgressBar
        label={t('punch.progress')}
        total={Math.max(regularHoursLeft, workedHours)}
        segments={[
          { value: workedHours - overtimeHours, color: 'regularHours' },
          { value: overtimeHours, color: 'overtimeHours' },
        ]}
      />
    </>
  );
}
