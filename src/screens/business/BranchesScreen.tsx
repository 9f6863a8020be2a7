import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useTaxRates } from '../../hooks/taxRates';
import type { BranchRead, TaxRateRead } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { EditBranchSheet } from './components/EditBranchSheet';
import { NewBranchSheet } from './components/NewBranchSheet';

export function BranchesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('settings.links.Branches')}
      query={useTaxRates()}
      skeleton={<Skeleton rowCount={3} />}
    >
      {taxRates => <BranchList taxRates={taxRates} />}
    </QueryScreen>
  );
}

function BranchList({ taxRates }: { taxRates: TaxRateRead[] }): ReactNode {
  const { t } = useTranslation();
  const { member, business, getBranch } = useMember();
  const { formatPercent } = useFormatters();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function describeTaxRates(branch: BranchRead): string {
    const labels = taxRates
      .filter(rate => branch.taxRateIds.includes(rate.id))
      .map(rate => `${rate.name} ${formatPercent(rate.percent)}`);
    return joinParts(...labels) || t('catalogue.noTax');
  }

  return (
    <Screen
      title={t('settings.links.Branches')}
      subtitle={business.name}
      footer={
        <Button icon="add" label={t('business.addBranch')} onPress={() => setIsAdding(true)} />
      }
    >
      <CardList
        items={member.branches}
        getKey={branch => branch.id}
        renderItem={branch => (
          <ListRow
            icon="storefront-outline"
            tone={branch.active ? 'brand' : 'neutral'}
            title={branch.name}
            subtitle={describeTaxRates(branch)}
            badge={!branch.active && { label: t('staff.deactivated'), tone: 'neutral' }}
            onPress={() => setSelectedId(branch.id)}
          />
        )}
        footer={
          <AppText preset="caption" color="textSecondary">
            {t('business.branchesHint')}
          </AppText>
        }
      />
      {isAdding && <NewBranchSheet onClose={() => setIsAdding(false)} />}
      {selectedId && (
        <EditBranchSheet
          branch={getBranch(selectedId)}
          taxRates={taxRates}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
