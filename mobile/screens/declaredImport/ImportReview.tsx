import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatTile } from '@/components/Figure';
import { Column } from '@/components/Layout';
import { CardSegment, ListScreen } from '@/components/ListScreen';
import { SectionHeader } from '@/components/SectionHeader';
import { TileRow } from '@/components/TileRow';
import { useToast } from '@/components/Toast';
import { useImportDeclaredHours } from '@/hooks/useDeclaredImport';
import { useFormat } from '@/hooks/useFormat';
import type { ImportPreview } from '@/lib/api/generated';
import type { BasisQuestion } from '@/lib/domain/hoursCheck';
import {
  type ImportContext,
  type ImportPlan,
  type ImportProblem,
  planImport,
  type PlannedDeclaration,
} from '@/lib/domain/importPlan';
import { sumBy } from '@/lib/domain/totals';
import { openTab } from '@/navigation/navigationRef';
import { AliasSheet } from '@/screens/check/AliasSheet';
import { BasisQuestionSheet } from '@/screens/check/BasisQuestionSheet';

import { DeclarationRow, ProblemRow, STATUS_TONES } from './ImportRows';

const STATUSES = ['new', 'replaces', 'unchanged'] as const;

type ListItem = ImportProblem | PlannedDeclaration;

interface ImportReviewProps {
  fileName: string;
  preview: ImportPreview;
  context: ImportContext;
  onChooseFile: () => void;
}

function PlanSummary({ plan: { declarations, problems } }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (problems.length === 0 && declarations.every((row) => row.status === 'unchanged')) {
    return <Banner tone="success" icon="check" message={t('declaredImport.nothingToImport')} />;
  }
  return (
    <>
      <Card>
        <TileRow>
          {STATUSES.map((status) => (
            <StatTile
              key={status}
              tone={STATUS_TONES[status]}
              label={t(`declaredImport.count.${status}`)}
              value={formatNumber(declarations.filter((row) => row.status === status).length)}
            />
          ))}
        </TileRow>
      </Card>
      {problems.length > 0 && (
        <Banner
          tone="danger"
          message={t('declaredImport.problemWarning', {
            count: sumBy(problems, (problem) => problem.lineNumbers.length),
          })}
        />
      )}
    </>
  );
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

  return (
    <>
      <ListScreen
        title={t('declaredImport.title')}
        subtitle={fileName}
        data={items}
        keyExtractor={(item) => String(item.lineNumbers[0])}
        getItemType={(item) => ('code' in item ? 'problem' : 'declaration')}
        renderItem={renderItem}
        listHeader={<PlanSummary plan={plan} />}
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
            <Button
              variant={changes.length > 0 ? 'text' : 'primary'}
              label={t('declaredImport.chooseAnother')}
              isDisabled={importHours.isPending}
              onPress={onChooseFile}
            />
          </>
        }
      />
      <AliasSheet source={aliasSource} onClose={() => setAliasSource(null)} />
      <BasisQuestionSheet question={question} onClose={openCheckTab} />
    </>
  );
}
