import type { ReactNode } from 'react';

import { RowGroup } from '../../../components/Card';
import { ValueRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters } from '../../../context/MemberContext';
import type { StatementLine } from '../statement';

interface StatementSectionProps {
  title?: string;
  lines: StatementLine[];
}

/** A card of labelled amounts, which draws nothing without lines. */
export function StatementSection({ title, lines }: StatementSectionProps): ReactNode {
  const { formatAmount } = useFormatters();
  if (lines.length === 0) return null;
  return (
    <>
      {title ? <SectionTitle title={title} /> : null}
      <RowGroup>
        {lines.map(({ label, amount, isTotal }) => (
          <ValueRow key={label} label={label} value={formatAmount(amount)} isTotal={isTotal} />
        ))}
      </RowGroup>
    </>
  );
}
