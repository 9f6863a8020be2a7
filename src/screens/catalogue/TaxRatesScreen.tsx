import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../context/MemberContext';
import { useTaxRates } from '../../hooks/taxRates';
import type { TaxRateRead } from '../../services/generated';
import { TaxRateSheet } from './components/TaxRateSheet';

export function TaxRatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const taxRates = useTaxRates();
  const [editing, setEditing] = useState<{ taxRate?: TaxRateRead } | null>(null);
  const addAction: ButtonProps = {
    label: t('catalogue.addTaxRate'),
    icon: 'add',
    onPress: () => setEditing({}),
  };
  return (
    <Screen
      title={t('catalogue.taxRates')}
      subtitle={t('catalogue.taxRatesHint')}
      query={taxRates}
      footer={Boolean(taxRates.data?.length) && <Button {...addAction} />}
    >
      <CardList
        items={taxRates.data ?? []}
        getKey={taxRate => taxRate.id}
        renderItem={taxRate => (
          <ListRow
            icon="calculator-outline"
            title={taxRate.name}
            subtitle={t(taxRate.inclusive ? 'catalogue.taxInclusive' : 'catalogue.taxExclusive')}
            value={formatPercent(taxRate.percent)}
            onPress={() => setEditing({ taxRate })}
          />
        )}
        empty={
          taxRates.data ? (
            <EmptyState
              icon="calculator-outline"
              title={t('catalogue.noTaxRates')}
              message={t('catalogue.noTaxRatesHint')}
              actions={[addAction]}
            />
          ) : (
            <QueryFallback query={taxRates} />
          )
        }
      />
      {editing && <TaxRateSheet taxRate={editing.taxRate} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
