import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../context/MemberContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { buildDateRange, type DateRange } from '../utils/dates';
import { Button } from './Button';
import { Chip, ChipRow } from './Chip';
import { DateField } from './DateField';
import { Sheet } from './Sheet';

const PERIODS = [
  { name: 'today', dayCount: 1 },
  { name: 'week', dayCount: 7 },
  { name: 'month', dayCount: 30 },
  { name: 'year', dayCount: 365 },
] as const;

interface PeriodChipsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Today, 7 days, 30 days, Year, or any range of dates. */
export function PeriodChips({ value, onChange }: PeriodChipsProps): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDateRange } = useFormatters();
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const today = getToday();
  const selected = PERIODS.find(
    ({ dayCount }) =>
      value.endDate === today && value.startDate === buildDateRange(today, dayCount).startDate,
  );
  // A row that overflows would hide its last chip.
  const isCalendarFirst = useIsNarrowScreen() || !selected;
  const calendarChip = (
    <Chip
      icon="calendar-outline"
      label={selected ? t('common.chooseDates') : formatDateRange(value)}
      hidesLabel={Boolean(selected)}
      isSelected={selected ? undefined : true}
      onPress={() => setCustomRange(value)}
    />
  );
  return (
    <>
      <ChipRow>
        {isCalendarFirst && calendarChip}
        {PERIODS.map(period => (
          <Chip
            key={period.name}
            fills
            label={t(`common.periods.${period.name}`)}
            isSelected={period === selected}
            onPress={() => onChange(buildDateRange(today, period.dayCount))}
          />
        ))}
        {!isCalendarFirst && calendarChip}
      </ChipRow>
      {customRange && (
        <Sheet
          title={t('common.chooseDates')}
          onClose={() => setCustomRange(null)}
          footer={
            <Button
              label={t('common.apply')}
              onPress={() => {
                onChange(customRange);
                setCustomRange(null);
              }}
            />
          }
        >
          <DateField
            label={t('common.from')}
            value={customRange.startDate}
            maxDate={customRange.endDate}
            onChange={startDate => setCustomRange({ ...customRange, startDate })}
          />
          <DateField
            label={t('common.to')}
            value={customRange.endDate}
            minDate={customRange.startDate}
            maxDate={today}
            onChange={endDate => setCustomRange({ ...customRange, endDate })}
          />
        </Sheet>
      )}
    </>
  );
}
