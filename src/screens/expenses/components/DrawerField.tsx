import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';

interface DrawerFieldProps {
  /** A closed shift never changes, so a notice replaces the switch. */
  isShiftClosed?: boolean;
  value: boolean;
  onChange: (paidFromDrawer: boolean) => void;
}

export function DrawerField({ isShiftClosed, ...switchProps }: DrawerFieldProps): ReactNode {
  const { t } = useTranslation();
  return isShiftClosed ? (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      title={t('expenses.shiftClosed')}
      message={t('expenses.shiftClosedHint')}
    />
  ) : (
    <RowGroup>
      <SwitchRow
        title={t('expenses.paidFromDrawer')}
        subtitle={t('expenses.paidFromDrawerHint')}
        {...switchProps}
      />
    </RowGroup>
  );
}
