import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { radius } from '@/constants/tokens';

import { Column, Divider } from './Layout';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ListScreenProps<Item>
  extends
    ScreenFrameProps,
    Pick<
      FlashListProps<Item>,
      'data' | 'renderItem' | 'getItemType' | 'extraData' | 'onEndReached'
    > {
  keyExtractor: (item: Item) => string;
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Shown while `data` is empty: the loading, error or empty state. */
  listEmpty?: ReactNode;
}

function renderSection(content: ReactNode, margin: { marginTop: 'md' } | { marginBottom: 'md' }) {
  return content ? (
    <Column gap="md" {...margin}>
      {content}
    </Column>
  ) : null;
}

/** A Screen whose content is a virtualized list. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  getItemType,
  extraData,
  onEndReached,
  listHeader,
  listFooter,
  listEmpty,
  ...frameProps
}: ListScreenProps<Item>) {
  return (
    <ScreenFrame {...frameProps}>
      {({ contentContainerStyle, ...scrollProps }) => (
        <FlashList
          {...scrollProps}
          contentContainerStyle={{ ...contentContainerStyle, flexGrow: 1 }}
          data={data}
          renderItem={renderItem}
          keyExtractor={keyExtractor}
          getItemType={getItemType}
          extraData={extraData}
          onEndReached={onEndReached}
          keyboardDismissMode="on-drag"
          // The default keeps the old first row in view, which hides rows inserted at the top.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={renderSection(listHeader, { marginBottom: 'md' })}
          ListFooterComponent={renderSection(listFooter, { marginTop: 'md' })}
          ListEmptyComponent={<>{listEmpty}</>}
        />
      )}
    </ScreenFrame>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps one row of a virtualized list so that consecutive rows look like one ListCard. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const topRadius = isFirst ? radius.card : 0;
  const bottomRadius = isLast ? radius.card : 0;
  return (
    <Column
      paddingHorizontal="lg"
      backgroundColor="surface"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!isFirst && <Divider />}
      {children}
    </Column>
  );
}
