import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../components/CardList';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters } from '../../../context/MemberContext';
import type { ImportReport } from '../../../hooks/imports';
import type { RowChange } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { UnlistedNote } from './UnlistedNote';

interface ChangeListProps {
  report: ImportReport;
  /** Above the list. */
  children: ReactNode;
}

/** The rows to be saved. Updates come first, since they overwrite something. */
export function ChangeList({ report, children }: ChangeListProps): ReactNode {
  const { t } = useTranslation();
  const changes = [...report.updated, ...report.created];
  return (
    <CardList
      items={changes}
      getKey={change => String(change.row)}
      renderItem={change => <ChangeRow change={change} />}
      header={
        <>
          {children}
          {changes.length > 0 && <SectionTitle title={t('imports.changesTitle')} />}
        </>
      }
      footer={<UnlistedNote count={report.createdCount + report.updatedCount - changes.length} />}
    />
  );
}

function ChangeRow({ change }: { change: RowChange }): ReactNode {
  const { row, name, changedFields, amount, qty, unit, balanceDate } = change;
  const { t } = useTranslation();
  const { formatShortMoney, formatQty, formatDate } = useFormatters();
  const fields = joinParts(...changedFields.map(field => t(`imports.fields.${field}`)));
  return (
    <ListRow
      title={name}
      subtitle={joinParts(
        t('imports.row', { row }),
        qty && unit && formatQty(qty, unit),
        balanceDate && formatDate(balanceDate),
        fields && t('imports.changedFields', { fields }),
      )}
      value={amount ? formatShortMoney(amount) : undefined}
      badge={
        fields ? { label: t('imports.updated') } : { label: t('imports.created'), tone: 'success' }
      }
    />
  );
}
