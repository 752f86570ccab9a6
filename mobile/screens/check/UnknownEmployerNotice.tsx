import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useEmployers } from '@/hooks/useSites';
import type { Employer } from '@/lib/db/employerRepository';

import { AliasSheet } from './AliasSheet';

interface UnknownEmployerNoticeProps {
  candidates: Employer[];
  onAliasAdded?: (target: Employer) => void;
}

/** Offers an alias for the first of `candidates` that has no site and no entry. */
export function UnknownEmployerNotice({ candidates, onAliasAdded }: UnknownEmployerNoticeProps) {
  const { t } = useTranslation();
  const knownKeys = (useEmployers().data ?? []).map(({ employerKey }) => employerKey);
  const [source, setSource] = useState<Employer | null>(null);
  const unknown = candidates.find(({ employerKey }) => !knownKeys.includes(employerKey));
  return (
    <>
      {unknown && knownKeys.length > 0 && (
        <Banner
          tone="primary"
          icon="link"
          message={t('check.notice.unknownEmployer', { employer: unknown.employer })}
          action={{ label: t('check.alias.action'), onPress: () => setSource(unknown) }}
        />
      )}
      <AliasSheet source={source} onClose={() => setSource(null)} onAliasAdded={onAliasAdded} />
    </>
  );
}
