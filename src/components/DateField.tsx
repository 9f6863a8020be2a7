import { type ReactNode, useState } from 'react';

import { useAppTheme } from '../context/AppThemeContext';
import { useDependencies } from '../context/DependenciesContext';
import { useFormatters } from '../context/MemberContext';
import type { IsoDate } from '../utils/dates';
import { type FieldFrameProps, PickerField } from './TextField';

interface DateFieldProps extends FieldFrameProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

/** Put it in a `Stack`: on iOS the calendar opens below the field, at full width. */
export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...frame
}: DateFieldProps): ReactNode {
  const { DatePicker } = useDependencies();
  const { formatFullDate } = useFormatters();
  const theme = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...frame}
        icon="calendar-outline"
        text={formatFullDate(value)}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          theme={theme}
          onCancel={() => setIsOpen(false)}
          onPick={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
