import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TileRow } from '@/components/TileRow';
import { TimeField } from '@/components/TimeField';
import { ValueField } from '@/components/ValueField';
import { useSites } from '@/hooks/useSites';
import type { EntryPreview } from '@/lib/operations/buildEntry';
import type { PunchCorrectionInput } from '@/lib/operations/punchOut';
import { BreakChips } from '@/screens/entry/BreakChips';
import { ShiftSummary } from '@/screens/entry/ShiftSummary';
import { SitePickerSheet } from '@/screens/sites/SitePickerSheet';

interface ShiftFieldsProps {
  shift: PunchCorrectionInput;
  onChange: (shift: PunchCorrectionInput) => void;
  preview: EntryPreview | undefined;
  usualBreakMinutes: number | null;
}

/** The site, times and break of a punch, with the hours that they give. */
export function ShiftFields({ shift, onChange, preview, usualBreakMinutes }: ShiftFieldsProps) {
  const { t } = useTranslation();
  const [isPickingSite, setIsPickingSite] = useState(false);
  const site = useSites().data?.find(({ id }) => id === shift.siteId);
  const changeFields = (fields: Partial<PunchCorrectionInput>) => onChange({ ...shift, ...fields });

  return (
    <>
      <ValueField
        label={t('punch.site')}
        value={site ? `${site.name} · ${site.employer}` : ''}
        placeholder={t('punch.chooseSite')}
        icon="chevron-down"
        onPress={() => setIsPickingSite(true)}
      />
      <TileRow>
        <TimeField
          label={t('log.start')}
          value={shift.start}
          onChange={(start) => changeFields({ start })}
        />
        <TimeField
          label={t('log.end')}
          value={shift.end}
          onChange={(end) => changeFields({ end })}
        />
      </TileRow>
      <BreakChips
        minutes={shift.breakMin}
        usualMinutes={usualBreakMinutes}
        onChange={(breakMin) => changeFields({ breakMin })}
      />
      <ShiftSummary preview={preview} />
      <SitePickerSheet
        isOpen={isPickingSite}
        onClose={() => setIsPickingSite(false)}
        title={t('punch.chooseSite')}
        selectedSiteId={shift.siteId}
        onSelect={(siteId) => changeFields({ siteId })}
      />
    </>
  );
}
