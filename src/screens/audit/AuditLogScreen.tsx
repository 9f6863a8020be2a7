import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import type { EmptyStateProps } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueryFallback } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { useAuditEvent, useAuditEvents, useChainVerification } from '../../hooks/audit';
import type { AuditEventRead } from '../../services/generated';
import { type EventFilter, EventFilters } from './components/EventFilters';
import { EventRow } from './components/EventRow';
import { EventSheet } from './components/EventSheet';
import { VerificationBadge } from './components/VerificationBadge';
import { listEntities } from './eventKinds';

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<EventFilter>({});
  const [openEvent, setOpenEvent] = useState<AuditEventRead | null>(null);
  const { actor, kind, range } = filter;
  const events = useAuditEvents({ actor, entity: kind && listEntities(kind), ...range });
  const verification = useChainVerification();
  const invalidEventId = verification.data?.firstInvalidEventId;
  // When both requests fail, the list's error state speaks for both.
  const showsVerification = Boolean(events.data) || !verification.error;
  const empty: EmptyStateProps =
    (actor ?? kind ?? range)
      ? {
          icon: 'funnel-outline',
          tone: 'neutral',
          title: t('states.noMatches'),
          actions: [
            { variant: 'secondary', label: t('audit.clearFilters'), onPress: () => setFilter({}) },
          ],
        }
      : { icon: 'shield-checkmark-outline', title: t('audit.none'), message: t('audit.noneHint') };

  function verifyAgain(): void {
    void verification.refetch();
    void events.refetch();
  }

  return (
    <Screen
      title={t('audit.title')}
      subtitle={t('audit.subtitle')}
      query={events}
      toolbar={<EventFilters filter={filter} onChange={setFilter} />}
    >
      <PagedList
        query={events}
        header={
          <>
            {showsVerification && (
              <VerificationBadge verification={verification} onVerify={verifyAgain} />
            )}
            {invalidEventId && <FirstInvalidEvent eventId={invalidEventId} onOpen={setOpenEvent} />}
          </>
        }
        renderItem={event => (
          <EventRow
            event={event}
            isFirstInvalid={event.id === invalidEventId}
            onOpen={setOpenEvent}
          />
        )}
        empty={empty}
      />
      {openEvent && (
        <EventSheet
          event={openEvent}
          isFirstInvalid={openEvent.id === invalidEventId}
          onClose={() => setOpenEvent(null)}
        />
      )}
    </Screen>
  );
}

interface FirstInvalidEventProps {
  eventId: string;
  onOpen: (event: AuditEventRead) => void;
}

/** Heads the list, in which the event may be filtered out or many pages down. */
function FirstInvalidEvent({ eventId, onOpen }: FirstInvalidEventProps): ReactNode {
  const { t } = useTranslation();
  const event = useAuditEvent(eventId);
  if (!event.data) return <QueryFallback query={event} skeleton={<Skeleton rowCount={1} />} />;
  return (
    <>
      <RowGroup>
        <EventRow isFirstInvalid event={event.data} onOpen={onOpen} />
      </RowGroup>
      <SectionTitle title={t('common.history')} />
    </>
  );
}
