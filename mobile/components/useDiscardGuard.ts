import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmDialog';

/** Returns a function that asks whether to discard edits and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      icon: 'edit-3',
      isDestructive: true,
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
}

/**
 * Asks before a stack screen with unsaved edits is left. Call `allowLeaving` after a save or a
 * delete and before navigating, since `isDirty` only changes on the next render.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
