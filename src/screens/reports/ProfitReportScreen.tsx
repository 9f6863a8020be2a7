import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow, ValueRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryScreen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { useFormatters } from '../../context/MemberContext';
import { useSummaryReport } from '../../hooks/reports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SummaryRead } from '../../services/generated';
import { AmountCard } from '../shared/AmountCard';
import { MarginCards, WriteOffCostRow } from './components/MarginCards';
import { ReportFrame } from './components/ReportFrame';
import { buildProfitExport } from './export/definitions';
import { type ReportScope, type ReportScreenProps, useReportScope } from './useReportScope';

const STATEMENT_LINES = [
  { figure: 'grossSales', sign: 1, isTotal: false },
  { figure: 'taxTotal', sign: -1, isTotal: false },
  { figure: 'revenue', sign: 1, isTotal: true },
  { figure: 'costOfGoods', sign: -1, isTotal: false },
  { figure: 'grossProfit', sign: 1, isTotal: true },
  { figure: 'expenseTotal', sign: -1, isTotal: false },
  { figure: 'netProfit', sign: 1, isTotal: true },
] as const;

export function ProfitReportScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const scope = useReportScope(route.params);
  const summary = useSummaryReport(scope.query);
  return (
    <ReportFrame
      title={t('reports.names.profit')}
      scope={scope}
      query={summary}
      csv={buildProfitExport(scope.query)}
    >
      <ScrollContent isRefreshable>
        {summary.data ? (
          <Statement summary={summary.data} scope={scope} />
        ) : (
          <QueryFallback
            query={summary}
            skeleton={<Skeleton cardHeights={[96, 88, 320]} rowCount={0} />}
          />
        )}
      </ScrollContent>
    </ReportFrame>
  );
}

function Statement({ summary, scope }: { summary: SummaryRead; scope: ReportScope }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount, formatShortMoney } = useFormatters();
  const netProfit = new Big(summary.netProfit);
  return (
    <>
      <AmountCard
        label={t(netProfit.lt(0) ? 'reports.netLoss' : 'reports.figures.netProfit')}
        amount={formatShortMoney(netProfit.abs())}
      />
      <MarginCards summary={summary} />
      <SectionTitle title={t('reports.calculation')} />
      <RowGroup>
        {STATEMENT_LINES.map(({ figure, sign, isTotal }) => {
          const amount = new Big(summary[figure]).times(sign);
          return (
            <ValueRow
              key={figure}
              label={t(`reports.figures.${figure}`)}
              value={formatAmount(amount)}
              valueColor={isTotal && amount.lt(0) ? 'danger' : undefined}
              isTotal={isTotal}
            />
          );
        })}
      </RowGroup>
      <AppText preset="caption" color="textSecondary" align="center">
        {t('reports.marginHint')}
      </AppText>
      <Row>
        <Button
          fills
          variant="secondary"
          icon="receipt-outline"
          label={t('sales.slips')}
          onPress={scope.openSlips}
        />
        <Button
          fills
          variant="secondary"
          icon="wallet-outline"
          label={t('expenses.title')}
          onPress={() => navigation.navigate('ExpenseReport', scope.query)}
        />
      </Row>
      <RowGroup>
        <WriteOffCostRow
          summary={summary}
          onPress={() => navigation.navigate('WriteOffs', scope.query)}
        />
        <ListRow
          icon="pricetag-outline"
          tone="neutral"
          title={t('reports.figures.discountTotal')}
          subtitle={t('reports.discountHint')}
          value={formatShortMoney(summary.discountTotal)}
        />
      </RowGroup>
    </>
  );
}
