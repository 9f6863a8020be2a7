import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { MetricCard } from '../../../components/MetricCard';
import { useFormatters } from '../../../context/MemberContext';
import type { SummaryRead } from '../../../services/generated';

interface SummaryProps {
  summary: SummaryRead;
  onPress?: () => void;
}

export function MarginCards({ summary, onPress }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatShortMoney } = useFormatters();
  const formatMargin = (percent: string | null): string => (percent ? formatPercent(percent) : '–');
  return (
    <Row align="stretch">
      <MetricCard
        label={t('reports.grossMargin')}
        value={formatMargin(summary.grossMarginPercent)}
        caption={formatShortMoney(summary.grossProfit)}
        onPress={onPress}
      />
      <MetricCard
        label={t('reports.netMargin')}
        value={formatMargin(summary.netMarginPercent)}
        caption={formatShortMoney(summary.netProfit)}
        onPress={onPress}
      />
    </Row>
  );
}

export function WriteOffCostRow({ summary, onPress }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  return (
    <ListRow
      icon="trash-outline"
      tone="warning"
      title={t('reports.figures.writeOffCost')}
      subtitle={t('reports.writeOffHint')}
      value={formatShortMoney(summary.writeOffCost)}
      onPress={onPress}
    />
  );
}
