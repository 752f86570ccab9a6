import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export const SELECTION_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle' },
  checkbox: { selected: 'check-square', unselected: 'square' },
} as const;

interface OptionRowProps {
  role: keyof typeof SELECTION_ICONS;
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role, label, description, icon, isSelected, onPress }: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        tone={isSelected ? 'primary' : 'neutral'}
        trailing={
          <Icon
            name={SELECTION_ICONS[role][isSelected ? 'selected' : 'unselected']}
            size={22}
            color={isSelected ? 'primary' : 'control'}
          />
        }
      />
    </Touchable>
  );
}
