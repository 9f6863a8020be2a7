import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../../components/QueryScreen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Skeleton } from '../../../components/Skeleton';
import { useCustomerAging } from '../../../hooks/aging';
import type { AgingBasis } from '../../../services/generated';
import { AgingTiles } from './AgingTiles';

export function AgingSection({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const [basis, setBasis] = useState<AgingBasis>('charge_date');
  const aging = useCustomerAging(customerId, basis);
  const otherBasis = basis === 'charge_date' ? 'due_date' : 'charge_date';
  return (
    <>
      <SectionTitle
        title={t(`customers.aging.titles.${basis}`)}
        action={{
          label: t(`customers.aging.show.${otherBasis}`),
          onPress: () => setBasis(otherBasis),
        }}
      />
      {aging.data ? (
        <AgingTiles aging={aging.data} />
      ) : (
        <QueryFallback query={aging} skeleton={<Skeleton cardHeights={[52]} rowCount={0} />} />
      )}
    </>
  );
}
