import type { ReactNode } from 'react';

import { space } from '@/constants/tokens';

import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { SELECTION_ICONS } from './OptionRow';
import { Selectable } from './Selectable';
import { Text } from './Text';
import { TileRow } from './TileRow';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function Chip({ label, icon, ...props }: ChipProps) {
  const color = props.isSelected ? 'primary' : 'text';
  return (
    <Selectable {...props} style={{ flexGrow: 1, maxWidth: '100%', padding: space.sm }}>
      <Row gap={6} justifyContent="center">
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} align="center">
          {label}
        </Text>
      </Row>
    </Selectable>
  );
}

interface ChipGroupProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Lays the chips out in equal columns of at least this width. */
  minChipWidth?: number;
  error?: string;
}

function ChipGroup({
  role,
  label,
  isLabelHidden,
  minChipWidth,
  error,
  children,
}: ChipGroupProps & { role: 'radiogroup' | 'group'; children: ReactNode }) {
  return (
    <Column gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Column role={role} aria-label={label}>
        {minChipWidth ? (
          <TileRow minTileWidth={minChipWidth}>{children}</TileRow>
        ) : (
          <Row gap="sm" flexWrap="wrap">
            {children}
          </Row>
        )}
      </Column>
      <FieldMessage error={error} />
    </Column>
  );
}

interface ChipsProps<Value> extends ChipGroupProps {
  options: readonly { value: Value; label: string; icon?: IconName; isDisabled?: boolean }[];
  isDisabled?: boolean;
}

export function ChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  isDisabled,
  ...groupProps
}: ChipsProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}) {
  return (
    <ChipGroup role="radiogroup" {...groupProps}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isDisabled={isDisabled || option.isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

export function CheckboxChips<Value extends string | number>({
  options,
  values,
  onChange,
  isDisabled,
  ...groupProps
}: ChipsProps<Value> & { values: readonly Value[]; onChange: (values: NoInfer<Value>[]) => void }) {
  return (
    <ChipGroup role="group" {...groupProps}>
      {options.map(({ value, ...option }) => {
        const isSelected = values.includes(value);
        return (
          <Chip
            key={value}
            role="checkbox"
            label={option.label}
            icon={SELECTION_ICONS.checkbox[isSelected ? 'selected' : 'unselected']}
            isSelected={isSelected}
            isDisabled={isDisabled || option.isDisabled}
            onPress={() =>
              onChange(isSelected ? values.filter((other) => other !== value) : [...values, value])
            }
          />
        );
      })}
    </ChipGroup>
  );
}
