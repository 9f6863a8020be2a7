/// <reference types="node" />
import { createHash } from 'node:crypto';
import { v4 as generateUuid } from 'uuid';

import type { AuditEventRead, VerificationRead } from '../../src/services/generated';
import type { InMemoryApi } from './InMemoryApi';
import { buildPage } from './records';

function computeEventHash(event: AuditEventRead, prevHash: string): string {
  const { id, sequence, actor, action, entityId, payload, at } = event;
  const json = JSON.stringify({ action, actor, at, entityId, id, payload, sequence });
  return createHash('sha256')
    .update(prevHash + json)
    .digest('hex');
}

function verifyChain(events: AuditEventRead[]): VerificationRead {
  const invalidEvent = events.find(
    (event, index) => event.hash !== computeEventHash(event, events[index - 1]?.hash ?? ''),
  );
  return {
    valid: !invalidEvent,
    fault: invalidEvent ? 'altered_event' : null,
    firstInvalidEventId: invalidEvent?.id ?? null,
    verifiedCount: invalidEvent ? events.indexOf(invalidEvent) : events.length,
    at: new Date().toISOString(),
  };
}

export function registerAuditRoutes(api: InMemoryApi): void {
  const events = api.auditEvents;
  api.handle('GET /audit/events', () => buildPage([...events].reverse()));
  api.handle('GET /audit/events/{id}', ({ id }) => events.find(event => event.id === id));
  api.handle('GET /audit/verify', () => verifyChain(events));
}

export function appendAuditEvent(
  { auditEvents: events, member }: InMemoryApi,
  action: AuditEventRead['action'],
  payload: unknown,
): AuditEventRead {
  const event = {
    id: generateUuid(),
    sequence: events.length + 1,
    actor: member.id,
    actorName: member.displayName,
    action,
    entity: action.slice(0, action.indexOf('.')),
    entityId: generateUuid(),
    payload,
    at: new Date().toISOString(),
    prevHash: events.at(-1)?.hash ?? '',
    hash: '',
  };
  event.hash = computeEventHash(event, event.prevHash);
  events.push(event);
  return event;
}
