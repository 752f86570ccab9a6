import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { CardSegment, ListScreen } from '@/components/ListScreen';
import { SectionHeader } from '@/components/SectionHeader';
import { useToast } from '@/components/Toast';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useImportDeclaredHours } from '@/hooks/useDeclaredImport';
import type { ImportPreview } from '@/lib/api/generated';
import type { BasisQuestion } from '@/lib/domain/hoursCheck';
import {
  type ImportContext,
  type ImportProblem,
  planImport,
  type PlannedDeclaration,
} from '@/lib/domain/importPlan';
import { openTab } from '@/navigation/navigationRef';
import { AliasSheet } from '@/screens/check/AliasSheet';
import { BasisQuestionSheet } from '@/screens/check/BasisQuestionSheet';

import { DeclarationRow, ProblemRow } from './ImportRows';
import { PlanSummary } from './PlanSummary';

type ListItem = ImportProblem | PlannedDeclaration;

interface ImportReviewProps {
  fileName: string;
  preview: ImportPreview;
  context: ImportContext;
  onChooseFile: () => void;
}

export function ImportReview({ fileName, preview, context, onChooseFile }: ImportReviewProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const importHours = useImportDeclaredHours();
  const [aliasSource, setAliasSource] = useState<PlannedDeclaration | null>(null);
  const [question, setQuestion] = useState<BasisQuestion | null>(null);
  const plan = planImport(preview, context);
  const { problems, declarations } = plan;
  const items: ListItem[] = [...problems, ...declarations];
  const changes = declarations.filter((row) => row.status !== 'unchanged');
  // With large text, two pinned buttons would cover most of the list.
  const isFooterFull = useIsLargeText() && changes.length > 0;

  function openCheckTab() {
    setQuestion(null);
    openTab({ screen: 'Check', params: { period: declarations[0]?.period } });
  }

  function confirmImport() {
    const message = t('declaredImport.imported', { count: changes.length });
    importHours.mutate(preview, {
      onSuccess(pendingQuestion) {
        toast.showSuccess(message);
        if (pendingQuestion) setQuestion(pendingQuestion);
        else openCheckTab();
      },
      onError: toast.showError,
    });
  }

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    const isProblem = 'code' in item;
    const isFirst = index === 0 || index === problems.length;
    const isLast = index === problems.length - 1 || index === items.length - 1;
    const canAddAlias = !isProblem && !item.isKnownEmployer && context.employers.length > 0;
    const heading = t(
      isProblem ? 'declaredImport.problemsHeading' : 'declaredImport.declarationsHeading',
    );
    return (
      <Column gap="md" paddingBottom={isLast ? 'md' : 0}>
        {isFirst && <SectionHeader title={heading} />}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          {isProblem ? (
            <ProblemRow problem={item} />
          ) : (
            <DeclarationRow
              declaration={item}
              onAddAlias={canAddAlias ? () => setAliasSource(item) : undefined}
            />
          )}
        </CardSegment>
      </Column>
    );
  }

  const chooseFileButton = (
    <Button
      variant={changes.length > 0 ? 'text' : 'primary'}
      label={t('declaredImport.chooseAnother')}
      isDisabled={importHours.isPending}
      onPress={onChooseFile}
    />
  );
  return (
    <>
      <ListScreen
        title={t('declaredImport.title')}
        subtitle={fileName}
        data={items}
        keyExtractor={(item) => String(item.lineNumbers[0])}
        getItemType={(item) => ('code' in item ? 'problem' : 'declaration')}
        renderItem={renderItem}
        listHeader={
          <>
            <PlanSummary plan={plan} />
            {isFooterFull && chooseFileButton}
          </>
        }
        footer={
          <>
            {changes.length > 0 && (
              <Button
                icon="check"
                label={t('declaredImport.confirm', { count: changes.length })}
                isLoading={importHours.isPending}
                onPress={confirmImport}
              />
            )}
            {!isFooterFull && chooseFileButton}
          </>
        }
      />
      <AliasSheet source={aliasSource} onClose={() => setAliasSource(null)} />
      <BasisQuestionSheet question={question} onClose={openCheckTab} />
    </>
  );
}
