import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/Chips';
import { useEmployers } from '@/hooks/useSites';
import { matchesSearch } from '@/lib/domain/text';

const SUGGESTION_COUNT = 3;

interface EmployerSuggestionsProps {
  typedName: string;
  excludedNames?: string[];
  onSelect: (name: string) => void;
}

/** Existing employers that match what is typed, so that one employer keeps one name. */
export function EmployerSuggestions({
  typedName,
  excludedNames = [],
  onSelect,
}: EmployerSuggestionsProps) {
  const { t } = useTranslation();
  const names = (useEmployers().data ?? []).map(({ employer }) => employer);
  const suggestions = names.filter(
    (name) => matchesSearch(name, typedName) && !excludedNames.includes(name),
  );
  if (suggestions.length === 0 || names.includes(typedName)) return null;
  return (
    <ChoiceChips
      isLabelHidden
      label={t('sites.knownEmployers')}
      options={suggestions
        .slice(0, SUGGESTION_COUNT)
        .map((name) => ({ value: name, label: name, icon: 'corner-left-up' }))}
      value={null}
      onChange={onSelect}
    />
  );
}
