import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldStyle } from './useFieldStyle';
import { useIsLargeText } from './useIsLargeText';

export interface ValueFieldProps {
  label: string;
  value: string | null | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  /** Shows the value as a large figure, for times and quantities. */
  isFigure?: boolean;
  isReadOnly?: boolean;
  hint?: string;
  error?: string;
}

/** A field whose value is chosen in a picker or a sheet. */
export function ValueField({
  label,
  value,
  onPress,
  placeholder = '—',
  icon,
  isFigure = false,
  isReadOnly = false,
  hint,
  error,
}: ValueFieldProps) {
  const fieldStyle = useFieldStyle({ hasError: !!error });
  const isLargeText = useIsLargeText();
  const valueText = value || placeholder;
  return (
    <Column gap="xs">
      <Touchable
        aria-label={`${label}, ${valueText}`}
        disabled={isReadOnly}
        onPress={onPress}
        style={[fieldStyle, !icon && { paddingRight: 0 }]}
      >
        <Row gap="sm">
          <Column flex={1}>
            <Text variant="caption">{label}</Text>
            <Text
              variant={isFigure ? 'value' : 'body'}
              color={value ? 'text' : 'mutedText'}
              numberOfLines={isLargeText ? 6 : 3}
            >
              {valueText}
            </Text>
          </Column>
          {icon && !isReadOnly && <Icon name={icon} color="mutedText" />}
        </Row>
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}
