import type { ReactNode } from 'react';

import { space } from '@/constants/tokens';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SELECTION_ICONS } from './OptionRow';
import { Selectable } from './Selectable';

interface RadioCardProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  children?: ReactNode;
}

export function RadioCard({ title, subtitle, children, ...props }: RadioCardProps) {
  const iconName = SELECTION_ICONS.radio[props.isSelected ? 'selected' : 'unselected'];
  return (
    <Selectable role="radio" {...props} style={{ padding: space.md, gap: space.sm }}>
      <ListRow
        isCompact
        title={title}
        subtitle={subtitle}
        trailing={<Icon name={iconName} size={22} />}
      />
      {children}
    </Selectable>
  );
}
