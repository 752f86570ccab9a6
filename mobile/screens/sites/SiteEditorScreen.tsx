import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useRuntime';
import { useSiteSnapshot } from '@/hooks/useSiteActions';
import type { StackScreenProps } from '@/navigation/routes';

import { SiteForm } from './SiteForm';

export function SiteEditorScreen({ route }: StackScreenProps<'SiteEditor'>) {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const [siteId] = useState(() => route.params.siteId ?? createUuid());
  const query = useSiteSnapshot(siteId);
  if (query.data) {
    return <SiteForm {...query.data} siteId={siteId} punchInAt={route.params.punchInAt} />;
  }
  return (
    <Screen title={t('sites.editTitle')}>
      <QueryState query={query} />
    </Screen>
  );
}
