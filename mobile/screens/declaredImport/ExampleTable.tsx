import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { useFormat } from '@/hooks/useFormat';

const COLUMNS = [
  { name: 'period', flex: 5.5, align: 'left' },
  { name: 'employer', flex: 8, align: 'left' },
  { name: 'hours', flex: 4, align: 'right' },
] as const;

type ColumnName = (typeof COLUMNS)[number]['name'];

interface TableRowProps {
  getText: (name: ColumnName) => string;
  isHeader?: boolean;
}

function TableRow({ getText, isHeader = false }: TableRowProps) {
  return (
    <Row gap="sm" paddingVertical="sm">
      {COLUMNS.map(({ name, ...layout }) => (
        <Text
          key={name}
          variant="note"
          weight={isHeader ? 'bold' : 'regular'}
          maxScale={1.1}
          {...layout}
        >
          {getText(name)}
        </Text>
      ))}
    </Row>
  );
}

/** The columns that a file needs. A narrow layout lists them with one example each. */
export function ExampleTable() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isNarrow = useIsNarrowLayout();
  const getHeader = (name: ColumnName) => t(`declaredImport.columns.${name}`);
  const employer = t('declaredImport.exampleEmployer');
  const firstRow = { period: '2026-05', employer, hours: formatNumber(152.5) };
  const secondRow = { period: '2026-06', employer, hours: formatNumber(160) };
  return (
    <Column paddingHorizontal="md" borderRadius="field" backgroundColor="mutedSurface">
      {isNarrow ? (
        <DividedList>
          {COLUMNS.map(({ name }) => (
            <ListRow key={name} title={getHeader(name)} subtitle={firstRow[name]} />
          ))}
        </DividedList>
      ) : (
        <DividedList>
          <TableRow isHeader getText={getHeader} />
          <TableRow getText={(name) => firstRow[name]} />
          <TableRow getText={(name) => secondRow[name]} />
        </DividedList>
      )}
    </Column>
  );
}
