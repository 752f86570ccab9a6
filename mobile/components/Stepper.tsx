import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { playHaptic } from './haptics';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** With less room than this at 100% text size, the buttons wrap below the label. */
const MIN_LABEL_WIDTH = 130;

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  description,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
  isDisabled = false,
}: StepperProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  function changeValue(delta: number) {
    playHaptic('selection');
    onChange(Math.min(Math.max(value + delta, min), max));
  }

  return (
    <Row gap="sm" flexWrap="wrap">
      <Column flexGrow={1} flexShrink={1} flexBasis={MIN_LABEL_WIDTH * fontScale}>
        <Text variant="label">{label}</Text>
        {!!description && <Text variant="caption">{description}</Text>}
      </Column>
      <Row gap="xs">
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          isDisabled={isDisabled || value <= min}
          onPress={() => changeValue(-step)}
        />
        <Column minWidth={72} aria-live="polite">
          <Text variant="value" align="center">
            {formatValue(value)}
          </Text>
        </Column>
        <IconButton
          icon="plus"
          label={t('common.increase', { label })}
          isDisabled={isDisabled || value >= max}
          onPress={() => changeValue(step)}
        />
      </Row>
    </Row>
  );
}
