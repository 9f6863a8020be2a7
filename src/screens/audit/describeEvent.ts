import type { TFunction } from 'i18next';

import { en } from '../../locales/en';
import type { AuditEventRead } from '../../services/generated';
import type { Formatters } from '../../utils/formatters';
import { FIELD_FORMATS, FIELD_NAMES, type FieldName } from './payloadFields';
import { type FormatContext, formatText, readObject } from './valueFormats';

type FieldTexts = Partial<Record<FieldName, string>>;

export interface EventDescription {
  sentence: string;
  /** One line for each changed field, with its old and new value. */
  changes: string[];
  /** The fields that have a value. */
  details: FieldTexts;
}

const KNOWN_ACTIONS = new Set(
  Object.entries(en.audit.actions).flatMap(([entity, sentences]) =>
    Object.keys(sentences).map(verb => `${entity}.${verb}`),
  ),
);

/** Puts `event` into words. It accepts any action and payload, since both can be tampered with. */
export function describeEvent(
  event: AuditEventRead,
  t: TFunction,
  formatters: Formatters,
): EventDescription {
  const payload = readObject(event.payload);
  const context = { ...formatters, t, payload, entity: event.entity };
  const fieldNames = FIELD_NAMES.filter(name => name in payload);
  const formatFields = (names: FieldName[]): FieldTexts =>
    Object.fromEntries(names.map(name => [name, formatField(name, payload[name], context)]));
  const details = formatFields(fieldNames.filter(name => !isEmpty(payload[name])));
  // A shift that is approved by PIN is recorded under the cashier whose phone it was typed on.
  const approverName = event.action === 'shift.approved' ? details.approverName : undefined;
  const unreadableText = t('audit.values.unreadable');
  const isKnown = KNOWN_ACTIONS.has(event.action);
  return {
    // An action without a sentence in `audit.actions` is a type error here.
    sentence: t(isKnown ? `audit.actions.${event.action}` : 'audit.unknownAction', {
      // Selects a sentence such as `created_paid_in`, where there is one.
      context: formatText(payload.kind, context),
      replace: { ...formatFields(fieldNames), actor: approverName ?? event.actorName },
      missingInterpolationHandler: () => unreadableText,
    }),
    changes: describeChanges(readChanges(payload), context),
    details,
  };
}

/** A correction's subject is the reason of a cash movement, and otherwise a name. */
function readChanges(payload: Record<string, unknown>): Record<string, unknown> {
  const { changes, kind, oldSubject, newSubject } = payload;
  if (!newSubject || newSubject === oldSubject) return readObject(changes);
  return { [kind === 'cash_movement' ? 'reason' : 'name']: { old: oldSubject, new: newSubject } };
}

function describeChanges(changes: Record<string, unknown>, context: FormatContext): string[] {
  return FIELD_NAMES.filter(name => name in changes).map(name => {
    const change = readObject(changes[name]);
    return context.t('audit.change', {
      field: context.t(`audit.fields.${name}`),
      before: formatField(name, change.old, context),
      after: formatField(name, change.new, context),
    });
  });
}

function formatField(name: FieldName, value: unknown, context: FormatContext): string {
  if (isEmpty(value)) return context.t('audit.values.empty');
  return FIELD_FORMATS[name](value, context) ?? context.t('audit.values.unreadable');
}

function isEmpty(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}
