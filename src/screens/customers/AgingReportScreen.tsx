import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppTheme } from '../../context/AppThemeContext';
import { useDependencies } from '../../context/DependenciesContext';
import { useFormatters, useMember } from '../../context/MemberContext';
import { buildTableDocumentHtml } from '../../domain/html';
import { fetchAllAgingRows, useAgingRows, useAgingTotals } from '../../hooks/aging';
import { listPagedItems } from '../../hooks/paging';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { AgingBasis, AgingRowRead } from '../../services/generated';
import { isPositive } from '../../utils/decimal';
import { CustomerRow } from '../shared/CustomerRow';
import { AGING_BUCKETS } from './agingBuckets';
import { AgingTiles } from './components/AgingTiles';
import { TotalOwedCard } from './components/TotalOwedCard';
import { buildAgingDocument } from './documents';

const BASES: AgingBasis[] = ['charge_date', 'due_date'];

export function AgingReportScreen(): ReactNode {
  const { t } = useTranslation();
  const [basis, setBasis] = useState<AgingBasis>('charge_date');
  const totals = useAgingTotals(basis);
  const rows = useAgingRows(basis);
  const hasRows = listPagedItems(rows).length > 0;
  return (
    <Screen
      title={t('customers.aging.report')}
      subtitle={t(`customers.aging.basisHints.${basis}`)}
      query={rows}
      toolbar={
        <ChipGroup
          options={BASES.map(value => ({ value, label: t(`customers.aging.bases.${value}`) }))}
          value={basis}
          onChange={setBasis}
        />
      }
      footer={hasRows && <ShareReportButton basis={basis} />}
    >
      <PagedList
        query={rows}
        header={
          hasRows && (
            <>
              <TotalOwedCard query={totals} />
              {totals.data && <AgingTiles aging={totals.data} />}
              <SectionTitle title={t('customers.aging.byCustomer')} />
            </>
          )
        }
        renderItem={row => <AgingRow row={row} />}
        empty={{ icon: 'checkmark', tone: 'success', title: t('customers.noneMatching.owing') }}
      />
    </Screen>
  );
}

function AgingRow({ row }: { row: AgingRowRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatShortAmount } = useFormatters();
  const bucketTexts = AGING_BUCKETS[row.basis]
    .filter(bucket => isPositive(row[bucket]))
    .map(bucket =>
      t('customers.aging.bucketAmount', {
        bucket: t(`customers.aging.buckets.${bucket}`),
        amount: formatShortAmount(row[bucket]),
      }),
    );
  return (
    <CustomerRow
      customer={{ ...row, balance: row.total }}
      subtitle={bucketTexts.join('\n')}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: row.id })}
    />
  );
}

function ShareReportButton({ basis }: { basis: AgingBasis }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const { language } = useAppTheme();
  const { business } = useMember();
  const share = useAsyncAction(async () => {
    const rows = await fetchAllAgingRows(basis);
    const html = buildTableDocumentHtml(buildAgingDocument({ basis, rows }, business, language));
    await sharing.sharePdf({ fileName: 'aging-report', html });
  });
  return (
    <>
      <ErrorBanner error={share.error} />
      <Button
        icon="share-outline"
        label={t('printing.sharePdf')}
        isLoading={share.isRunning}
        onPress={share.run}
      />
    </>
  );
}
