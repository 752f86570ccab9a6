import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DateSheet } from '@/components/DateSheet';
import { FieldMessage } from '@/components/FieldMessage';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useRuntime';
import { useSites } from '@/hooks/useSites';
import { useToday } from '@/hooks/useToday';
import { getValidationMessage } from '@/i18n/errorMessages';
import { getEditableRange } from '@/lib/domain/editableRange';
import { getMovedEntryEmployer, getSiteEmployer } from '@/lib/domain/siteEmployers';
import { SitePickerSheet } from '@/screens/sites/SitePickerSheet';

import type { EntryEditor } from './useEntryEditor';

/** With less room than this at 100% text size, the date wraps below the site. */
const MIN_SITE_WIDTH = 170;

function SiteField({ editor: { base, form, isReadOnly } }: { editor: EntryEditor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createUuid } = useServices();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const { data: sites } = useSites();
  const { field, fieldState } = useController({ control: form.control, name: 'siteId' });
  const { value: siteId, onChange } = field;
  const [isPicking, setIsPicking] = useState(false);
  const newSiteId = useRef<string | null>(null);
  const date = useWatch({ control: form.control, name: 'date' });
  const listedSite = sites?.find(({ id }) => id === siteId) ?? null;
  const site =
    base.version?.siteId === siteId
      ? { name: base.version.siteName, ...getMovedEntryEmployer(base.version, listedSite, date) }
      : listedSite && { name: listedSite.name, ...getSiteEmployer(listedSite, date) };
  const title = site?.name ?? t('entry.chooseSite');

  useEffect(() => {
    if (!sites?.some(({ id }) => id === newSiteId.current)) return;
    onChange(newSiteId.current);
    newSiteId.current = null;
  }, [sites, onChange]);

  function createSite() {
    newSiteId.current = createUuid();
    navigation.navigate('SiteEditor', { siteId: newSiteId.current });
  }

  return (
    <Column gap="xs" flexGrow={1} flexShrink={1} flexBasis={MIN_SITE_WIDTH * fontScale}>
      <Touchable
        aria-label={[t('entry.site'), title, site?.employer].filter(Boolean).join(', ')}
        disabled={isReadOnly}
        onPress={() => setIsPicking(true)}
      >
        <ListRow
          isCompact
          icon="map-pin"
          title={title}
          subtitle={site?.employer}
          trailing={isNarrow && !isReadOnly && <Icon name="chevron-down" color="mutedText" />}
        />
      </Touchable>
      <FieldMessage error={fieldState.error && getValidationMessage(t, fieldState.error.message)} />
      <SitePickerSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('entry.chooseSite')}
        selectedSiteId={siteId}
        onSelect={onChange}
        onCreate={createSite}
      />
    </Column>
  );
}

function DateField({ editor: { form, stored } }: { editor: EntryEditor }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const { startDate, endDate } = getEditableRange(today, useIsOnline());
  const { field } = useController({ control: form.control, name: 'date' });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('entry.date')}, ${formatDate(field.value, 'long')}`}
        // When only the chosen date is restricted, choosing another one unlocks the form.
        disabled={!!stored?.restriction}
        onPress={() => setIsPicking(true)}
      >
        <Pill icon="calendar" label={formatDate(field.value, 'short')} />
      </Touchable>
      <DateSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('entry.chooseDate')}
        value={field.value}
        today={today}
        minDate={startDate}
        maxDate={endDate}
        onSelect={field.onChange}
      />
    </>
  );
}

export function SiteAndDateRow({ editor }: { editor: EntryEditor }) {
  return (
    <Row columnGap="sm" flexWrap="wrap" alignItems="flex-start">
      <SiteField editor={editor} />
      <DateField editor={editor} />
    </Row>
  );
}
