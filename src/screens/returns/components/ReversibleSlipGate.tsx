import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { isReversible } from '../../../domain/reversals';
import { useSlip } from '../../../hooks/slips';
import type { SlipRead } from '../../../services/generated';
import { ReversalList } from '../../shared/ReversalList';

interface ReversibleSlipGateProps {
  slipId: string;
  title: string;
  children: (slip: SlipRead) => ReactNode;
}

/**
 * Loads a slip for `children`. If nothing is left to reverse it lists the reversals instead, which
 * also leads to the receipt of one whose response was lost.
 */
export function ReversibleSlipGate({
  slipId,
  title,
  children,
}: ReversibleSlipGateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={title} query={useSlip(slipId)}>
      {slip =>
        isReversible(slip) ? (
          children(slip)
        ) : (
          <Screen title={title} subtitle={t('sales.slipNumber', { number: slip.number })}>
            <ScrollContent>
              <EmptyState
                icon="checkmark-done-outline"
                title={t('returns.nothingLeft')}
                message={t('returns.nothingLeftHint')}
              />
              <ReversalList slipId={slipId} />
            </ScrollContent>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
