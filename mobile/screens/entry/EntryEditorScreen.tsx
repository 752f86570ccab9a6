import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useInitialEntryDraft } from '@/hooks/useEntryEditing';
import type { StackScreenProps } from '@/navigation/routes';

import { EntryForm } from './EntryForm';
import { MissingEntryScreen } from './MissingEntryScreen';

export function EntryEditorScreen({ route }: StackScreenProps<'EntryEditor'>) {
  const { t } = useTranslation();
  const query = useInitialEntryDraft(route.params);
  const draft = query.data;
  if (draft) return <EntryForm key={draft.base.entryId} initialDraft={draft} />;
  if (draft === null) return <MissingEntryScreen />;
  return (
    <Screen title={t('entry.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
