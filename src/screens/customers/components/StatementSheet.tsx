import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ValueRow } from '../../../components/ListRow';
import { PeriodChips } from '../../../components/PeriodChips';
import { QueryFallback } from '../../../components/QueryScreen';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { useDependencies } from '../../../context/DependenciesContext';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { buildTableDocumentHtml } from '../../../domain/html';
import { useCustomerStatement } from '../../../hooks/ledger';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { CustomerRead, CustomerStatementRead } from '../../../services/generated';
import { buildDateRange } from '../../../utils/dates';
import { isPositive, sumDecimals } from '../../../utils/decimal';
import { buildStatementDocument } from '../documents';
import { formatBalance } from '../ledgerText';

const DEFAULT_DAY_COUNT = 30;

interface StatementSheetProps {
  customer: CustomerRead;
  onClose: () => void;
}

export function StatementSheet({ customer, onClose }: StatementSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const { business, branch } = useMember();
  const { getToday } = useFormatters();
  const [range, setRange] = useState(() => buildDateRange(getToday(), DEFAULT_DAY_COUNT));
  const query = useCustomerStatement(customer.id, range);
  const share = useAsyncAction((statement: CustomerStatementRead) =>
    sharing.sharePdf({
      fileName: `statement-${statement.endDate}`,
      html: buildTableDocumentHtml(buildStatementDocument(statement, business, branch)),
    }),
  );
  return (
    <Sheet
      title={t('customers.statement.title')}
      subtitle={customer.name}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={share.error} />
          <Button
            icon="share-outline"
            label={t('printing.sharePdf')}
            isDisabled={!query.data}
            isLoading={share.isRunning || query.isFetching}
            onPress={() => query.data && share.run(query.data)}
          />
        </>
      }
    >
      <PeriodChips value={range} onChange={setRange} />
      {query.data ? (
        <StatementSummary statement={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton cardHeights={[178]} rowCount={0} />} />
      )}
    </Sheet>
  );
}

function StatementSummary({ statement }: { statement: CustomerStatementRead }): ReactNode {
  const { t } = useTranslation();
  const { formatShortAmount, formatShortMoney } = useFormatters();
  const changes = statement.entries.map(entry => entry.balanceChange);
  const charged = sumDecimals(changes.filter(isPositive));
  return (
    <RowGroup>
      <ValueRow
        label={t('customers.statement.startBalance')}
        value={formatBalance(statement.startBalance, t, formatShortAmount)}
      />
      <ValueRow label={t('customers.statement.charged')} value={formatShortAmount(charged)} />
      <ValueRow
        label={t('customers.statement.credited')}
        value={formatShortAmount(sumDecimals(changes).minus(charged))}
      />
      <ValueRow
        isTotal
        label={t('customers.statement.endBalance')}
        value={formatBalance(statement.endBalance, t, formatShortMoney)}
      />
    </RowGroup>
  );
}
