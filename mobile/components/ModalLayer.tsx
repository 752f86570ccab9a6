import { createContext, type ReactNode, useContext, useEffect, useId } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { create } from 'zustand';

import { TRANSITION_DURATION_MS } from '@/constants/tokens';
import { useIsVisible } from '@/hooks/useIsVisible';

import { useColors } from './useColors';

// iOS presents a modal only from the topmost one, and not while another is being dismissed.
// This stack makes each layer wait until both conditions hold.
const useModalStack = create(() => ({ layerIds: [] as string[], dismissingCount: 0 }));
const NATIVE_DISMISSAL_MS = 80;

const ParentLayerContext = createContext<string | undefined>(undefined);
const IsParentOpenContext = createContext(true);

function pushLayer(layerId: string, parentId: string | undefined) {
  const { layerIds } = useModalStack.getState();
  if (layerIds.at(-1) !== parentId) return;
  Keyboard.dismiss();
  useModalStack.setState({ layerIds: [...layerIds, layerId] });
}

function removeLayer(layerId: string) {
  const { layerIds, dismissingCount } = useModalStack.getState();
  if (!layerIds.includes(layerId)) return;
  useModalStack.setState({
    layerIds: layerIds.filter((id) => id !== layerId),
    dismissingCount: dismissingCount + 1,
  });
  setTimeout(
    () => useModalStack.setState((state) => ({ dismissingCount: state.dismissingCount - 1 })),
    NATIVE_DISMISSAL_MS,
  );
}

/** Returns whether no modal covers the calling component. */
export function useIsInTopLayer(): boolean {
  const parentId = useContext(ParentLayerContext);
  return useModalStack((state) => state.layerIds.at(-1) === parentId);
}

/** Animates from 0 to 1 on mount, and back when `isOpen` becomes false. */
export function useOpenProgress(isOpen: boolean) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: TRANSITION_DURATION_MS }));
  }, [isOpen, progress]);
  return progress;
}

interface ModalLayerProps {
  isOpen: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function Scrim({ isOpen, onClose }: Pick<ModalLayerProps, 'isOpen' | 'onClose'>) {
  const colors = useColors();
  const progress = useOpenProgress(isOpen);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={{ flex: 1 }} />
    </Animated.View>
  );
}

/**
 * A full-screen modal over a scrim, which stays mounted for its exit animation. To open above
 * another layer it must be rendered inside that layer; a sibling waits for the other to close.
 */
export function ModalLayer({ isOpen: isRequested, label, onClose, children }: ModalLayerProps) {
  const layerId = useId();
  const parentId = useContext(ParentLayerContext);
  const isParentOpen = useContext(IsParentOpenContext);
  // Android dismisses the modal of a hidden screen without an event. Left on the stack, that
  // layer would block every other one.
  const isScreenVisible = useIsVisible();
  const isOpen = isRequested && isParentOpen && isScreenVisible;
  const isTopLayer = useModalStack((state) => state.layerIds.at(-1) === layerId);
  const isPresented = useModalStack((state) => state.layerIds.includes(layerId));
  const canPresent = useModalStack(
    (state) => state.layerIds.at(-1) === parentId && state.dismissingCount === 0,
  );

  useEffect(() => {
    if (isOpen && canPresent) pushLayer(layerId, parentId);
  }, [isOpen, canPresent, layerId, parentId]);

  // Layers leave top first: dismissing an iOS modal that presents another dismisses only the other.
  useEffect(() => {
    if (isOpen || !isTopLayer) return;
    const timer = setTimeout(() => removeLayer(layerId), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isTopLayer, layerId]);

  useEffect(() => () => removeLayer(layerId), [layerId]);

  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        style={{ flex: 1, pointerEvents: isOpen ? 'auto' : 'none' }}
      >
        <Scrim isOpen={isOpen} onClose={onClose} />
        <ParentLayerContext value={layerId}>
          <IsParentOpenContext value={isOpen}>{children}</IsParentOpenContext>
        </ParentLayerContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
