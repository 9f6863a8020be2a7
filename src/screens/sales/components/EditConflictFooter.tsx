import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useFormatters } from '../../../context/MemberContext';
import { convertSlipToDraft } from '../../../domain/slipDraft';
import { useSlipDrafts } from '../../../hooks/slipDrafts';
import type { SlipRead } from '../../../services/generated';

/** Asks whether to go on with the open draft or with `slip`, which another phone has saved. */
export function EditConflictFooter({ slip }: { slip: SlipRead }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const drafts = useSlipDrafts();
  return (
    <>
      <Banner
        title={t('errors.slip_edited')}
        message={t('sales.editedElsewhereHint', { total: formatMoney(slip.total) })}
      />
      <Row gap="sm">
        <Button
          fills
          variant="secondary"
          label={t('sales.keepMine')}
          onPress={() => drafts.update(() => ({ revision: slip.revision }))}
        />
        <Button
          fills
          label={t('sales.useTheirs')}
          onPress={() =>
            drafts.update(({ exchangeCredit }) => ({ ...convertSlipToDraft(slip), exchangeCredit }))
          }
        />
      </Row>
    </>
  );
}
