import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';

import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../context/MemberContext';
import { getApiError, hasErrorCode } from '../../services/apiErrors';

const unusualCostsSchema = array(
  object({
    itemName: string().required(),
    cost: string().required(),
    lastCost: string().required(),
  }),
).required();

type SaveReceipt = (acceptUnusualCosts: boolean) => Promise<void>;

interface CostConfirmation {
  /** Calls `save`, and resolves to false if the server first needs a cost confirmed. */
  trySave: (save: SaveReceipt) => Promise<boolean>;
  /** The sheet that asks for the confirmation, while one is needed. Render it. */
  prompt: ReactNode;
}

export function useCostConfirmation(): CostConfirmation {
  const [blocked, setBlocked] = useState<{ error: unknown; save: SaveReceipt } | null>(null);
  return {
    trySave: async save => {
      try {
        await save(false);
        return true;
      } catch (error) {
        if (!hasErrorCode(error, 'unusual_cost')) throw error;
        setBlocked({ error, save });
        return false;
      }
    },
    prompt: blocked && (
      <UnusualCostSheet
        error={blocked.error}
        onConfirm={() => blocked.save(true)}
        onClose={() => setBlocked(null)}
      />
    ),
  };
}

interface UnusualCostSheetProps {
  /** The refusal with the code `unusual_cost`. */
  error: unknown;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

function UnusualCostSheet({ error, ...props }: UnusualCostSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const costs = unusualCostsSchema.cast(getApiError(error)?.unusualCosts);
  return (
    <ConfirmSheet
      title={t('purchasing.unusualCostTitle', { count: costs.length })}
      message={t('purchasing.unusualCostMessage')}
      confirmLabel={t('purchasing.unusualCostConfirm')}
      cancelLabel={t('common.keepEditing')}
      {...props}
    >
      <RowGroup>
        {costs.map(({ itemName, cost, lastCost }, index) => (
          <ListRow
            key={index}
            title={itemName}
            subtitle={t('purchasing.lastCost', { cost: formatShortMoney(lastCost) })}
            value={formatShortMoney(cost)}
            valueColor="danger"
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
