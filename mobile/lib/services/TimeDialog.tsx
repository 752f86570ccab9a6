import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ModalLayer } from '@/components/ModalLayer';
import { Text } from '@/components/Text';

interface TimeDialogProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The frame of a time control that has no dialog of its own. It can open above a sheet. */
export function TimeDialog({ title, onConfirm, onCancel, children }: TimeDialogProps) {
  const { t } = useTranslation();
  return (
    <ModalLayer isOpen label={title} onClose={onCancel}>
      <Column flex={1} alignItems="center" justifyContent="center" pointerEvents="box-none">
        <Column
          position="relative"
          width="94%"
          maxWidth={360}
          padding="lg"
          gap="sm"
          borderRadius="header"
          backgroundColor="surface"
        >
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          <Column alignItems="center">{children}</Column>
          <Button label={t('common.done')} onPress={onConfirm} />
          <Button variant="muted" label={t('common.cancel')} onPress={onCancel} />
        </Column>
      </Column>
    </ModalLayer>
  );
}
