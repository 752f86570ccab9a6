import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { ValueField } from '@/components/ValueField';
import { useFormat } from '@/hooks/useFormat';

import { BreakChips } from './BreakChips';
import type { EntryEditor } from './useEntryEditor';

export function BreakField({ editor: { form, values, isReadOnly } }: { editor: EntryEditor }) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ValueField
        isFigure
        label={t('entry.break')}
        value={formatMinutes(values.breakMin)}
        isReadOnly={isReadOnly}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('entry.break')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <BreakChips
          minutes={values.breakMin}
          onChange={(minutes) => form.setValue('breakMin', minutes)}
        />
      </Sheet>
    </>
  );
}
