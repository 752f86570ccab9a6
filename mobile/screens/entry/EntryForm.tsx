import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { capitalizeText } from '@/i18n/formatDates';
import type { EntryVersions } from '@/lib/db/unsentRepository';
import { getYear } from '@/lib/domain/dates';
import type { EntryDraft } from '@/lib/domain/entryForm';
import { VersionChoiceSheet } from '@/screens/sync/VersionChoiceSheet';

import { CopyToDays } from './CopyToDays';
import { EntryNotices } from './EntryNotices';
import { ExpensesCard } from './ExpensesCard';
import { ExpenseSheet } from './ExpenseSheet';
import { LocationCard } from './LocationCard';
import { MissingEntryScreen } from './MissingEntryScreen';
import { PhotosCard } from './PhotosCard';
import { PunchEvidenceCard } from './PunchEvidenceCard';
import { ShiftCard } from './ShiftCard';
import { useEntryActions } from './useEntryActions';
import { type EntryEditor, useEntryEditor } from './useEntryEditor';

function useHeaderTexts({ values, stored, isChanged }: EntryEditor) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isThisYear = getYear(useToday()) === getYear(values.date);
  const title = capitalizeText(formatDate(values.date, isThisYear ? 'long' : 'longWithYear'));
  if (!stored) return { title, subtitle: stored === null ? t('entry.newEntry') : undefined };
  const { entrySource, syncState } = stored.entry;
  const stateText = isChanged ? t('entry.unsavedChanges') : t(`entry.state.${syncState}`);
  return { title, subtitle: `${t(`entry.source.${entrySource}`)} · ${stateText}` };
}

/** The form's content as `local`, and the stored entry as `remote`. */
function getVersions({ base, values, preview, stored }: EntryEditor): EntryVersions | null {
  if (!preview?.entry) return null;
  const { notes, photoIds, expenses } = values;
  const local = { ...preview.entry, notes, photoIds, expenses };
  return { entryId: base.entryId, local, remote: stored?.entry ?? null };
}

export function EntryForm({ initialDraft }: { initialDraft: EntryDraft }) {
  const { t } = useTranslation();
  const editor = useEntryEditor(initialDraft);
  const { base, stored, isChanged, isReadOnly, shiftInput, preview, attachment } = editor;
  const actions = useEntryActions(editor);
  const headerTexts = useHeaderTexts(editor);
  const isRestored =
    base === initialDraft.base && !isEqual(initialDraft.values, initialDraft.base.values);

  if (stored === undefined) {
    return (
      <Screen {...headerTexts}>
        <QueryState query={editor.storedQuery} />
      </Screen>
    );
  }
  const isDeletedElsewhere = stored === null && base.version !== null;
  if (isDeletedElsewhere && !isChanged && !editor.expenseEditor.isOpen) {
    return <MissingEntryScreen />;
  }

  const deleteAction = {
    icon: 'trash-2',
    label: t('entry.delete.action'),
    onPress: actions.deleteEntry,
  } as const;
  const footer = isReadOnly ? (
    isChanged && <Button label={t('entry.finishLater')} onPress={actions.deferEdit} />
  ) : (
    <Button
      label={t('common.save')}
      isLoading={actions.isSaving}
      isDisabled={attachment.isImporting}
      onPress={() => actions.saveEntry([])}
    />
  );

  return (
    <Screen {...headerTexts} actions={stored && !isReadOnly ? [deleteAction] : []} footer={footer}>
      <EntryNotices editor={editor} isRestored={isRestored} />
      <ShiftCard editor={editor} />
      <PhotosCard editor={editor} />
      <ExpensesCard editor={editor} />
      <LocationCard editor={editor} />
      <PunchEvidenceCard punches={stored?.punches ?? []} />
      {shiftInput && !isReadOnly && (
        <CopyToDays
          source={shiftInput}
          isUnsaved={isChanged || !stored}
          isDisabled={!preview?.entry || attachment.isImporting}
          onCopy={actions.saveEntry}
        />
      )}
      <ExpenseSheet editor={editor} />
      <VersionChoiceSheet
        versions={actions.isChoosingVersion ? getVersions(editor) : null}
        message={t('entry.changed.message')}
        titles={{ local: t('entry.changed.mine'), remote: t('entry.changed.latest') }}
        onChoose={actions.chooseVersion}
        onClose={actions.cancelVersionChoice}
      />
    </Screen>
  );
}
