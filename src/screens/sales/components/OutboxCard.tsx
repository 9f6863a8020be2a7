import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { findItem } from '../../../domain/catalogue';
import { type OutboxEntry, removeOutboxEntry } from '../../../features/outboxSlice';
import { useCatalogue } from '../../../hooks/catalogue';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { describeApiError } from '../../../services/apiErrors';
import { joinParts } from '../../../utils/formatters';
import { useEditSlip } from '../useEditSlip';
import { SlipCard } from './SlipCard';

/** A slip that has not reached the server, or that reached it at another price. */
export function OutboxCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { draft, result, quotedTotal } = entry;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { formatMoney } = useFormatters();
  const showToast = useShowToast();
  const editSlip = useEditSlip();
  const catalogue = useCatalogue().data;
  const lines = draft.lines.flatMap(({ variantId, qty }) => {
    const item = catalogue && findItem(catalogue, variantId);
    return item ? [{ ...item, qty }] : [];
  });
  const card = {
    lines,
    subtitle: joinParts(draft.customer?.name ?? t('sales.walkIn'), t('sales.byYou')),
    onPress: openEntry,
  };

  function openEntry(): void {
    if (result.status === 'repriced') navigation.navigate('SlipDetail', { slipId: draft.id });
    else editSlip(draft);
    dispatch(removeOutboxEntry(entry.idempotencyKey));
    if (result.status === 'queued') showToast({ tone: 'danger', message: t('sales.sendAgain') });
  }

  if (result.status === 'repriced') {
    return (
      <SlipCard
        {...card}
        title={t('sales.slipNumber', { number: result.number })}
        total={result.total}
        badge={{ tone: 'warning', label: t('sales.priceChanged') }}
      >
        <AppText preset="caption" color="warning">
          {t('sales.priceChangedHint', {
            quoted: formatMoney(quotedTotal),
            total: formatMoney(result.total),
          })}
        </AppText>
      </SlipCard>
    );
  }
  return (
    <SlipCard
      {...card}
      title={draft.number ? t('sales.slipNumber', { number: draft.number }) : t('sales.newSlip')}
      total={quotedTotal}
      badge={
        result.status === 'queued'
          ? { tone: 'warning', label: t('sales.willSend') }
          : { tone: 'danger', label: t('sales.notSent') }
      }
    >
      {result.status === 'rejected' && (
        <AppText preset="caption" color="danger">
          {describeApiError(result.error)}
        </AppText>
      )}
    </SlipCard>
  );
}
