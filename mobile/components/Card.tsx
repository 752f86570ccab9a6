import { styled } from '@tamagui/core';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { shadow } from '@/constants/tokens';

import { AnimatedItem } from './AnimatedItem';
import { Column, Divider } from './Layout';

export const Card = styled(Column, {
  gap: 'md',
  padding: 'lg',
  borderRadius: 'card',
  backgroundColor: 'surface',
  boxShadow: shadow.card,
});

export function AnimatedCard({ children }: { children: ReactNode }) {
  return (
    <AnimatedItem>
      <Card>{children}</Card>
    </AnimatedItem>
  );
}

interface ListProps {
  /** For rows that are added, removed or moved while the list is on screen. */
  isAnimated?: boolean;
  children: ReactNode;
}

/** Draws a divider between its direct children. */
export function DividedList({ isAnimated = false, children }: ListProps) {
  const Item = isAnimated ? AnimatedItem : Fragment;
  return (
    <Column>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Item key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Item>
        ))}
    </Column>
  );
}

export function ListCard(props: ListProps) {
  return (
    <Card paddingVertical={0}>
      <DividedList {...props} />
    </Card>
  );
}
