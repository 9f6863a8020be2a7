import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Layout';
import { TextLink } from '../../../components/TextLink';
import { useFormatters } from '../../../context/MemberContext';
import type { SlipRead } from '../../../services/generated';
import { isPositive } from '../../../utils/decimal';
import { joinParts } from '../../../utils/formatters';

interface AmountDueProps {
  slip: SlipRead;
  amount: string;
  /** In place of the item count and the tax. */
  note: string | null;
  onViewLines: () => void;
}

export function AmountDue({ slip, amount, note, onViewLines }: AmountDueProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Stack gap="none" align="center">
      <AppText preset="label" color="textSecondary">
        {t('sales.toPay')}
      </AppText>
      <AppText preset="amount" shrinksToFit>
        {amount}
      </AppText>
      <Row gap="sm" justify="center" wraps>
        <AppText preset="caption" color="textSecondary">
          {note ??
            joinParts(
              t('common.itemCount', { count: slip.lines.length }),
              isPositive(slip.taxTotal) &&
                t('sales.includesTax', { amount: formatMoney(slip.taxTotal) }),
            )}
        </AppText>
        <TextLink label={t('sales.viewLines')} onPress={onViewLines} />
      </Row>
    </Stack>
  );
}
