import { styled } from '@tamagui/core';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { shadow } from '@/constants/tokens';

import { Column, Divider } from './Layout';

export const Card = styled(Column, {
  gap: 'md',
  padding: 'lg',
  borderRadius: 'card',
  backgroundColor: 'surface',
  boxShadow: shadow.card,
});

/** Draws a divider between its direct children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <Column>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Column>
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card paddingVertical={0}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}
