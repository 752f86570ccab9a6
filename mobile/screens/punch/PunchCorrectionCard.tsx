import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import type { PunchRecord } from '@/lib/domain/records';

export function PunchCorrectionCard({
  punch,
  onPress,
}: {
  punch: PunchRecord;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  return (
    <Card>
      <ListRow
        isCompact
        icon="alert-triangle"
        tone="danger"
        title={t('punch.correction.notCounted')}
        subtitle={t('punch.correction.punchedIn', { instant: formatInstant(punch.inAt) })}
      />
      <Button icon="edit-2" label={t('punch.correction.title')} onPress={onPress} />
    </Card>
  );
}
