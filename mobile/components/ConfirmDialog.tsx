import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radius, space } from '@/constants/tokens';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ModalLayer, useOpenProgress } from './ModalLayer';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  isOpen: boolean;
  resolveRequest: (isConfirmed: boolean) => void;
}

const RequestContext = createContext<ConfirmRequest | null>(null);
const ConfirmContext = createContext<((options: ConfirmOptions) => Promise<boolean>) | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => {
        function resolveRequest(isConfirmed: boolean) {
          setRequest((current) => current && { ...current, isOpen: false });
          resolve(isConfirmed);
        }
        setRequest({ ...options, isOpen: true, resolveRequest });
      }),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      <RequestContext value={request}>{children}</RequestContext>
    </ConfirmContext>
  );
}

/** Returns a function that shows the dialog and resolves to whether the user confirmed. */
export function useConfirm() {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}

function DialogPanel({ request }: { request: ConfirmRequest }) {
  const { t } = useTranslation();
  const colors = useColors();
  const padding = useIsLargeText() ? space.lg : space.xl;
  const { isOpen, isDestructive, resolveRequest } = request;
  const progress = useOpenProgress(isOpen);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));
  return (
    <Animated.View
      style={[
        { margin: 'auto', width: '88%', maxWidth: 400, maxHeight: '85%' },
        { borderRadius: radius.header, backgroundColor: colors.surface },
        transitionStyle,
      ]}
    >
      <ScrollView bounces={false} contentContainerStyle={{ padding, gap: space.sm }}>
        <EmptyState
          isCompact
          icon={request.icon ?? (isDestructive ? 'alert-triangle' : 'help-circle')}
          tone={isDestructive ? 'danger' : 'primary'}
          title={request.title}
          message={request.message}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={request.confirmLabel}
          onPress={() => resolveRequest(true)}
        />
        <Button
          variant="muted"
          label={request.cancelLabel ?? t('common.cancel')}
          onPress={() => resolveRequest(false)}
        />
      </ScrollView>
    </Animated.View>
  );
}

/** Rendered at the root and in every sheet. Only the outlet in the top layer presents. */
export function ConfirmOutlet() {
  const request = useContext(RequestContext);
  if (!request) return null;
  return (
    <ModalLayer
      isOpen={request.isOpen}
      label={request.title}
      onClose={() => request.resolveRequest(false)}
    >
      <DialogPanel request={request} />
    </ModalLayer>
  );
}
