import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { useFormat } from '@/hooks/useFormat';
import { useEmployerAliases } from '@/hooks/useHoursCheck';
import type { EmployerComparison } from '@/lib/api/generated';
import type { DeclarationFormInput, DeclarationFormOutput } from '@/lib/domain/declarationForm';
import { resolveEmployerName } from '@/lib/domain/employerAliases';
import { EmployerSuggestions } from '@/screens/sites/EmployerSuggestions';

const HOURS_SYMBOL = 'h';

interface FieldProps {
  control: Control<DeclarationFormInput, unknown, DeclarationFormOutput>;
  onSubmit: () => void;
}

interface HoursFieldProps extends FieldProps {
  index: number;
  comparison: EmployerComparison;
  autoFocus: boolean;
}

export function HoursField({ control, index, comparison, autoFocus, onSubmit }: HoursFieldProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const { field } = useController({ control, name: `hours.${index}` });
  const { employer, loggedHours, declaredHours } = comparison;
  const isCleared = declaredHours !== null && field.value.trim() === '';
  return (
    <Row gap="sm" alignItems="flex-start">
      <Column flex={1}>
        <FormTextField
          control={control}
          name={field.name}
          label={employer}
          keypad="decimal"
          suffix={HOURS_SYMBOL}
          autoFocus={autoFocus}
          onSubmitEditing={onSubmit}
          hint={
            isCleared
              ? t('check.form.willRemove', { hours: formatHours(declaredHours) })
              : t(declaredHours === null ? 'check.form.emptyHint' : 'check.form.hint', {
                  hours: formatHours(loggedHours),
                })
          }
        />
      </Column>
      {declaredHours !== null && (
        <Column paddingTop="xs">
          <IconButton
            icon="trash-2"
            tone="danger"
            label={t('check.form.remove', { employer })}
            isDisabled={isCleared}
            onPress={() => field.onChange('')}
          />
        </Column>
      )}
    </Row>
  );
}

interface OtherEmployerFieldsProps extends FieldProps {
  comparisons: EmployerComparison[];
}

export function OtherEmployerFields({ control, comparisons, onSubmit }: OtherEmployerFieldsProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const aliases = useEmployerAliases().data ?? [];
  const { field } = useController({ control, name: 'otherEmployer' });
  const typedName = field.value;
  const { employer, employerKey, statementEmployer } = resolveEmployerName(typedName, aliases);
  const listedRow = comparisons.find((row) => row.employerKey === employerKey);

  function describeTarget(): string | undefined {
    if (listedRow && listedRow.declaredHours !== null) {
      const hours = formatHours(listedRow.declaredHours);
      return t('check.form.replaces', { hours, employer: listedRow.employer });
    }
    return statementEmployer && t('check.form.countsFor', { employer });
  }

  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="otherEmployer"
        keypad="name"
        label={t('check.form.employer')}
      />
      <EmployerSuggestions
        typedName={typedName}
        excludedNames={comparisons.map((row) => row.employer)}
        onSelect={field.onChange}
      />
      <FormTextField
        control={control}
        name="otherHours"
        keypad="decimal"
        suffix={HOURS_SYMBOL}
        label={t('check.form.hours')}
        hint={describeTarget()}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
