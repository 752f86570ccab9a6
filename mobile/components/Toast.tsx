import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadow, space } from '@/constants/tokens';
import { getErrorMessage } from '@/i18n/errorMessages';

import { playHaptic } from './haptics';
import { IconTile } from './Icon';
import { Row } from './Layout';
import { useIsInTopLayer, useOpenProgress } from './ModalLayer';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const KINDS = {
  success: { icon: 'check-circle', tone: 'success', durationMs: 3000 },
  error: { icon: 'alert-circle', tone: 'danger', durationMs: 6000 },
} as const;

interface Toast {
  kind: keyof typeof KINDS;
  message: string;
}

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<((toast: Toast) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    playHaptic(toast.kind);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

export function useToast() {
  const { t } = useTranslation();
  const setToast = useContext(SetToastContext);
  if (!setToast) throw new Error('useToast requires a ToastProvider ancestor');
  return useMemo(
    () => ({
      showSuccess: (message: string) => setToast({ kind: 'success', message }),
      /** `error` is a translated message or a thrown value. */
      showError: (error: unknown) =>
        setToast({
          kind: 'error',
          message: typeof error === 'string' ? error : getErrorMessage(t, error),
        }),
    }),
    [setToast, t],
  );
}

function ToastPanel({ kind, message }: Toast) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const progress = useOpenProgress(true);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * space.lg }],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', top: insets.top + space.sm, left: space.sm, right: space.sm },
        { pointerEvents: 'none' },
        entranceStyle,
      ]}
    >
      <Row
        role="status"
        gap="md"
        padding="md"
        borderRadius="card"
        borderWidth={1}
        borderColor="border"
        backgroundColor="surface"
        boxShadow={shadow.raised}
      >
        {!isLargeText && <IconTile name={KINDS[kind].icon} tone={KINDS[kind].tone} />}
        <Text variant="label">{message}</Text>
      </Row>
    </Animated.View>
  );
}

/** Rendered at the root and in every sheet. Only the outlet in the top layer shows the toast. */
export function ToastOutlet() {
  const toast = useContext(ToastContext);
  const isInTopLayer = useIsInTopLayer();
  return toast && isInTopLayer ? <ToastPanel key={toast.message} {...toast} /> : null;
}
