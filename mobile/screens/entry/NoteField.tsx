import type { ComponentProps } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';

/** A read-only note is plain text, since a disabled input on Android cannot be scrolled. */
export function NoteField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const text: string = useWatch({ control: props.control, name: props.name });
  if (!props.isReadOnly) return <FormTextField {...props} />;
  if (text === '') return null;
  return (
    <Column
      paddingHorizontal={14}
      paddingVertical="sm"
      borderRadius="field"
      backgroundColor="mutedSurface"
    >
      <Text variant="caption">{props.label}</Text>
      <Text>{text}</Text>
    </Column>
  );
}
