import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters } from '../../../context/MemberContext';
import type { ShiftDetailRead } from '../../../services/generated';
import { listNonCashLines } from '../statement';
import { CashMovementRow } from './CashMovementRow';
import { CorrectionRow } from './CorrectionRow';
import { StatementSection } from './StatementSection';

/** What open and closed shifts both list: other payment methods, cash movements, corrections. */
export function ShiftActivity({ shift }: { shift: ShiftDetailRead }): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const { cashMovements, corrections, expectedFloat, openingFloat } = shift;
  return (
    <>
      {expectedFloat !== null && expectedFloat !== openingFloat && (
        <Banner
          title={t('shifts.floatDiffers')}
          message={t('shifts.floatDiffersHint', {
            expected: formatShortMoney(expectedFloat),
            actual: formatShortMoney(openingFloat),
          })}
        />
      )}
      <StatementSection
        title={t('shifts.notInDrawer')}
        lines={listNonCashLines(shift.nonCashTotals, t)}
      />
      {cashMovements.length > 0 && (
        <>
          <SectionTitle title={t('shifts.movements.title')} />
          <RowGroup>
            {cashMovements.map(movement => (
              <CashMovementRow key={movement.id} movement={movement} />
            ))}
          </RowGroup>
        </>
      )}
      {corrections.length > 0 && (
        <>
          <SectionTitle title={t('shifts.corrections')} />
          <RowGroup>
            {corrections.map(correction => (
              <CorrectionRow key={correction.id} correction={correction} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
