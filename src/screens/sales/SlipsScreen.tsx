import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/Chip';
import { PagedList } from '../../components/PagedList';
import { PeriodChips } from '../../components/PeriodChips';
import { ScannerModal } from '../../components/ScannerModal';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { parseSlipCode } from '../../domain/slipCodes';
import { type SlipFilter, useSlips } from '../../hooks/slips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { SlipStatus } from '../../services/generated';
import { buildDateRange, type DateRange } from '../../utils/dates';
import { convertToLatinDigits } from '../../utils/numberInput';
import { SlipRow } from '../shared/SlipRow';
import { useBranchFilter } from '../shared/useBranchFilter';

const STATUSES: SlipStatus[] = ['settled', 'pending', 'voided', 'cancelled'];

/**
 * Without params it starts at the current branch, and with empty ones at all branches.
 * A `filter` fixes it to the slips behind a figure.
 */
type Props = StaticScreenProps<
  { subtitle?: string; filter?: SlipFilter; range?: DateRange } | undefined
>;

export function SlipsScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, ownBranches } = useMember();
  const { getToday } = useFormatters();
  const showToast = useShowToast();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState(params?.filter?.status ?? undefined);
  const [range, setRange] = useState(params?.range);
  const [isScanning, setIsScanning] = useState(false);
  const search = useDebouncedValue(convertToLatinDigits(searchText.trim()));
  const { branchId, headerProps, picker } = useBranchFilter(params ? undefined : branch.id);
  const filter = params?.filter ?? { branchId };
  const showsBranch = !filter.branchId && ownBranches.length > 1;
  const slips = useSlips({ ...filter, ...range, status, search });

  function openReceiptCode(code: string): void {
    const slipId = parseSlipCode(code);
    if (slipId) navigation.navigate('SlipDetail', { slipId });
    else showToast({ tone: 'danger', message: t('sales.notAReceipt') });
  }

  return (
    <Screen
      title={t('sales.slips')}
      {...(params?.filter ? { subtitle: params.subtitle } : headerProps)}
      query={slips}
      actions={[
        {
          icon: range ? 'calendar' : 'calendar-outline',
          label: t(range ? 'sales.allDates' : 'sales.filterByDate'),
          onPress: () => setRange(range ? undefined : buildDateRange(getToday(), 1)),
        },
        {
          icon: 'qr-code-outline',
          label: t('sales.scanReceipt'),
          onPress: () => setIsScanning(true),
        },
      ]}
      toolbar={
        <>
          <SearchField
            placeholder={t('sales.searchSlips')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipGroup
            options={[
              { value: undefined, label: t('common.all') },
              ...STATUSES.map(value => ({ value, label: t(`sales.statuses.${value}`) })),
            ]}
            value={status}
            onChange={setStatus}
          />
          {range && <PeriodChips value={range} onChange={setRange} />}
        </>
      }
    >
      <PagedList
        query={slips}
        isFiltered={Boolean(search || status || range)}
        renderItem={slip => <SlipRow slip={slip} showsBranch={showsBranch} />}
        empty={{
          icon: 'receipt-outline',
          title: t('sales.noSlips'),
          message: t('sales.noSlipsHint'),
          actions: [
            {
              icon: 'add',
              label: t('sales.newSlip'),
              onPress: () => navigation.navigate('SlipBuilder'),
            },
          ],
        }}
      />
      {isScanning && <ScannerModal onCode={openReceiptCode} onClose={() => setIsScanning(false)} />}
      {picker}
    </Screen>
  );
}
