import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** Shows `error`, or else `hint`, under a control. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  if (!error && !hint) return null;
  return (
    <Row gap="xs" alignItems="flex-start" paddingHorizontal="xs" aria-live="polite">
      {!!error && <Icon name="alert-circle" size={16} color="danger" />}
      <Text
        variant="caption"
        color={error ? 'danger' : 'mutedText'}
        role={error ? 'alert' : undefined}
      >
        {error || hint}
      </Text>
    </Row>
  );
}
