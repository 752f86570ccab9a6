import { useMutation } from '@tanstack/react-query';

import { useLocale } from '@/i18n/useLocale';
import { readImportContext } from '@/lib/db/hoursCheckRepository';
import { buildTemplate } from '@/lib/declaredImport/buildTemplate';
import { previewDocument } from '@/lib/declaredImport/previewDocument';
import { importDeclaredHours } from '@/lib/operations/hoursCheck';
import type { PickedDocument } from '@/lib/services/types';

import { useAccount } from './useAccount';
import { useEdit } from './useEdit';
import { useLocalQuery } from './useLocalQuery';

export function useImportFile() {
  const { api, services } = useAccount();
  const locale = useLocale();
  const preview = useMutation({
    mutationFn: (document: PickedDocument) => previewDocument(api, document),
  });

  /** Cancelling the picker keeps the previous preview. */
  async function chooseFile(): Promise<void> {
    const document = await services.documents.pickSpreadsheet();
    if (document) preview.mutate(document);
  }

  function shareTemplate(): Promise<void> {
    const { file, text } = buildTemplate(locale);
    return services.documents.shareText(file, text);
  }

  return { preview, chooseFile, shareTemplate };
}

export function useImportContext() {
  return useLocalQuery(['importContext'], readImportContext);
}

export function useImportDeclaredHours() {
  return useEdit(importDeclaredHours);
}
