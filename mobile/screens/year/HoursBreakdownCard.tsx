import { BreakdownBars } from '@/components/BreakdownBars';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/hooks/useFormat';

interface HoursBreakdownCardProps {
  title: string;
  rows: { key: string; label: string; value: number }[];
}

export function HoursBreakdownCard({ title, rows }: HoursBreakdownCardProps) {
  const { formatHours } = useFormat();
  return (
    <Card>
      <SectionHeader isInCard title={title} />
      <BreakdownBars items={rows.map((row) => ({ ...row, valueText: formatHours(row.value) }))} />
    </Card>
  );
}
