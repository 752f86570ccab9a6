import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/constants/tokens';

import { ConfirmOutlet } from './ConfirmDialog';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { ModalLayer, useOpenProgress } from './ModalLayer';
import { Text } from './Text';
import { ToastOutlet } from './Toast';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';
import { useKeyboardScroll } from './useKeyboardScroll';

const HORIZONTAL_PADDING = 20;
const CLOSE_DRAG_DISTANCE = 100;
const CLOSE_DRAG_VELOCITY = 900;

export interface SheetProps {
  isOpen: boolean;
  /** Called by the close button, the scrim, a downward drag and Android's back button. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Pinned above the scrolling content. The sheet then takes its full height. */
  toolbar?: ReactNode;
  /** Pinned below the scrolling content. With large text it scrolls, to leave that content room. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetHeader({
  title,
  subtitle,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>) {
  const { t } = useTranslation();
  return (
    <Column paddingLeft={HORIZONTAL_PADDING} paddingRight="sm" paddingVertical="sm">
      <Column
        alignSelf="center"
        width={40}
        height={5}
        borderRadius="pill"
        backgroundColor="border"
      />
      <Row alignItems="flex-start">
        <Column flex={1} paddingTop={10}>
          <Text variant="title" role="heading" numberOfLines={3} maxScale={1.3}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" numberOfLines={3} maxScale={1.5}>
              {subtitle}
            </Text>
          )}
        </Column>
        <Touchable
          aria-label={t('common.close')}
          onPress={onClose}
          style={{ alignItems: 'center' }}
        >
          <Icon name="x" size={22} color="mutedText" />
        </Touchable>
      </Row>
    </Column>
  );
}

function SheetPanel({ isOpen, toolbar, footer, children, ...headerProps }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardScrollProps = useKeyboardScroll();
  const isLargeText = useIsLargeText();
  const isFooterPinned = !!footer && !isLargeText;
  const progress = useOpenProgress(isOpen);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      // The offset always resets, since `onClose` may ask a question and leave the sheet open.
      dragOffset.set(withTiming(0));
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) {
        headerProps.onClose();
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + space.xl }}
    >
      <Animated.View
        style={[
          { flexShrink: 1, flexGrow: toolbar ? 1 : 0, paddingBottom: insets.bottom },
          { borderTopLeftRadius: radius.header, borderTopRightRadius: radius.header },
          { backgroundColor: colors.surface },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        {!!toolbar && <Column paddingHorizontal={HORIZONTAL_PADDING}>{toolbar}</Column>}
        <ScrollView
          {...keyboardScrollProps}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={{
            gap: space.md,
            paddingTop: space.sm,
            paddingBottom: isFooterPinned ? space.sm : space.lg,
            paddingHorizontal: HORIZONTAL_PADDING,
          }}
        >
          {children}
          {!isFooterPinned && footer}
        </ScrollView>
        {isFooterPinned && (
          <Column
            gap="xs"
            paddingHorizontal={HORIZONTAL_PADDING}
            paddingTop="sm"
            paddingBottom="md"
          >
            {footer}
          </Column>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose } = props;
  // The exit animation shows the last open content, so a caller can clear its data on close.
  const [openProps, setOpenProps] = useState(props);
  if (isOpen && openProps !== props) setOpenProps(props);
  return (
    <ModalLayer isOpen={isOpen} label={openProps.title} onClose={onClose}>
      <SheetPanel {...openProps} isOpen={isOpen} />
      {isOpen && <ConfirmOutlet />}
      {isOpen && <ToastOutlet />}
    </ModalLayer>
  );
}
