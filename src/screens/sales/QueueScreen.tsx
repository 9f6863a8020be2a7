import moment from 'moment';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useFormatters, useMember } from '../../context/MemberContext';
import { selectOwnOutbox, useAppSelector } from '../../features/store';
import { listPagedItems } from '../../hooks/paging';
import { usePendingSlips } from '../../hooks/slips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SlipRead } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { OutboxCard } from './components/OutboxCard';
import { SlipCard } from './components/SlipCard';

const CLOCK_INTERVAL_MS = 30_000;
const LONG_WAIT_MINUTES = 10;

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch } = useMember();
  const isOnline = useIsOnline();
  const slips = usePendingSlips(branch.id);
  const outbox = useAppSelector(selectOwnOutbox);
  const count = listPagedItems(slips).length;
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Screen
      title={t('sales.queue')}
      subtitle={joinParts(
        branch.name,
        count > 0 && !slips.hasNextPage && t('sales.slipCount', { count }),
      )}
      query={slips}
      footer={
        <Button
          icon="add"
          label={t('sales.newSlip')}
          onPress={() => navigation.navigate('SlipBuilder')}
        />
      }
    >
      <PagedList
        layout="cards"
        query={slips}
        header={
          outbox.length > 0 &&
          outbox.map(entry => <OutboxCard key={entry.idempotencyKey} entry={entry} />)
        }
        renderItem={slip => <PendingSlipCard slip={slip} now={now} />}
        empty={
          isOnline
            ? {
                icon: 'checkmark-done-outline',
                tone: 'success',
                title: t('sales.queueEmpty'),
                message: t('sales.queueEmptyHint'),
              }
            : {
                icon: 'cloud-offline-outline',
                tone: 'neutral',
                title: t('sales.queueOffline'),
                message: t('sales.queueOfflineHint'),
              }
        }
      />
    </Screen>
  );
}

function PendingSlipCard({ slip, now }: { slip: SlipRead; now: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMember();
  const { formatDateTime } = useFormatters();
  const minutes = moment(now).diff(slip.createdAt, 'minutes');

  function describeWait(): string {
    if (minutes < 1) return t('sales.justNow');
    return minutes < 60 ? t('sales.minutes', { minutes }) : formatDateTime(slip.createdAt);
  }

  return (
    <SlipCard
      title={t('sales.slipNumber', { number: slip.number })}
      subtitle={joinParts(
        slip.customerName ?? t('sales.walkIn'),
        slip.createdBy === member.id
          ? t('sales.byYou')
          : t('common.byName', { name: slip.createdByName }),
      )}
      total={slip.total}
      lines={slip.lines}
      badge={{ label: describeWait(), tone: minutes >= LONG_WAIT_MINUTES ? 'danger' : 'brand' }}
      onPress={() => navigation.navigate('SlipDetail', { slipId: slip.id })}
    />
  );
}
