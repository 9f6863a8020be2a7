import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { Chip, ChipRow } from '../../../components/Chip';
import { PeriodChips } from '../../../components/PeriodChips';
import { SelectSheet } from '../../../components/SelectField';
import { useFormatters } from '../../../context/MemberContext';
import { useMembers } from '../../../hooks/members';
import { useSheet } from '../../../hooks/useSheet';
import { buildDateRange, type DateRange } from '../../../utils/dates';
import { EVENT_KINDS, type EventKind, KIND_ICONS } from '../eventKinds';

export interface EventFilter {
  actor?: string;
  kind?: EventKind;
  range?: DateRange;
}

interface EventFiltersProps {
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export function EventFilters({ filter, onChange }: EventFiltersProps): ReactNode {
  const { actor, kind, range } = filter;
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const members = useMembers().data ?? [];
  const sheet = useSheet<'actor' | 'kind'>();
  return (
    <>
      <ChipRow>
        <Chip
          fills
          label={members.find(({ id }) => id === actor)?.displayName ?? t('audit.everyone')}
          trailingIcon="chevron-down"
          onPress={() => sheet.open('actor')}
        />
        <Chip
          fills
          label={t(kind ? `audit.kinds.${kind}` : 'audit.allKinds')}
          trailingIcon="chevron-down"
          onPress={() => sheet.open('kind')}
        />
        <Chip
          fills
          label={t(range ? 'audit.clearDates' : 'audit.anyDate')}
          trailingIcon={range ? 'close' : 'chevron-down'}
          onPress={() =>
            onChange({ ...filter, range: range ? undefined : buildDateRange(getToday(), 1) })
          }
        />
      </ChipRow>
      {range && (
        <PeriodChips value={range} onChange={value => onChange({ ...filter, range: value })} />
      )}
      {sheet.name === 'actor' && (
        <SelectSheet
          title={t('audit.person')}
          options={[
            { value: undefined, label: t('audit.everyone'), icon: 'people-outline' },
            ...members.map(({ id, displayName, role }) => ({
              value: id,
              label: displayName,
              subtitle: t(`common.roles.${role}`),
              leading: <Avatar name={displayName} />,
            })),
          ]}
          value={actor}
          onChange={value => onChange({ ...filter, actor: value })}
          onClose={sheet.close}
        />
      )}
      {sheet.name === 'kind' && (
        <SelectSheet
          title={t('audit.kind')}
          options={[
            { value: undefined, label: t('audit.allKinds'), icon: 'apps-outline' },
            ...EVENT_KINDS.map(value => ({
              value,
              label: t(`audit.kinds.${value}`),
              icon: KIND_ICONS[value],
            })),
          ]}
          value={kind}
          onChange={value => onChange({ ...filter, kind: value })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
