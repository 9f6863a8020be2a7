import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow, ValueRow } from '../../../components/ListRow';
import { MetricCard } from '../../../components/MetricCard';
import { useFormatters } from '../../../context/MemberContext';
import type { ImportReport } from '../../../hooks/imports';
import type { ImportKind } from '../../../services/generated';

interface ReportSummaryProps {
  kind: ImportKind;
  report: ImportReport;
}

/** The figures that the owner checks against the file or their old books. */
export function ReportSummary({ kind, report }: ReportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatMeters, formatMoney } = useFormatters();
  const kindLabel = t(`imports.kinds.${kind}`);
  const newTaxRates = 'newTaxRates' in report ? report.newTaxRates : [];

  function listTotals(): { label: string; value: string }[] {
    if ('productCount' in report) {
      return [
        { label: kindLabel, value: formatNumber(report.productCount) },
        { label: t('imports.variants'), value: formatNumber(report.variantCount) },
      ];
    }
    if ('rollCount' in report) {
      return [
        { label: kindLabel, value: formatNumber(report.rollCount) },
        { label: t('imports.newMeters'), value: formatMeters(report.newMeters) },
      ];
    }
    return [
      { label: kindLabel, value: formatNumber(report.accountCount) },
      { label: t('imports.openingTotal'), value: formatMoney(report.openingTotal) },
    ];
  }

  return (
    <>
      <Row align="stretch">
        <MetricCard
          icon="add"
          tone="success"
          value={formatNumber(report.createdCount)}
          caption={t('imports.created')}
        />
        <MetricCard
          icon="create-outline"
          value={formatNumber(report.updatedCount)}
          caption={t('imports.updated')}
        />
      </Row>
      <RowGroup>
        {listTotals().map(total => (
          <ValueRow key={total.label} {...total} />
        ))}
        {report.unchangedCount > 0 && (
          <ValueRow label={t('imports.unchanged')} value={formatNumber(report.unchangedCount)} />
        )}
        {newTaxRates.map(({ name, inclusive }, index) => (
          <ListRow
            key={index}
            title={t('imports.newTaxRate', { name })}
            subtitle={t(inclusive ? 'catalogue.taxInclusive' : 'catalogue.taxExclusive')}
          />
        ))}
      </RowGroup>
    </>
  );
}
