import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from './Layout';

interface TileRowProps {
  /** The width at 100% text size below which a child wraps to the next line. */
  minTileWidth?: number;
  children: ReactNode;
}

/** Lays out its children in equal columns that wrap on narrow screens and with large text. */
export function TileRow({ minTileWidth = 92, children }: TileRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="sm" flexWrap="wrap" alignItems="stretch">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <Column key={child.key} flexGrow={1} flexShrink={1} flexBasis={minTileWidth * fontScale}>
            {child}
          </Column>
        ))}
    </Row>
  );
}
