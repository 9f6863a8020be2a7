import moment from 'moment';
import type { ReactNode } from 'react';

import { TextField } from '../../src/components/TextField';
import type { DatePickerProps } from '../../src/services/devices/datePicker';
import { ISO_DATE_FORMAT } from '../../src/utils/dates';

/** Stands in for the system's calendar: typing an allowed date picks it. */
export function FakeDatePicker({ value, minDate, maxDate, onPick }: DatePickerProps): ReactNode {
  function pickIfAllowed(date: string): void {
    const isValid = moment(date, ISO_DATE_FORMAT, true).isValid();
    if (isValid && date >= (minDate ?? date) && date <= (maxDate ?? date)) onPick(date);
  }

  return (
    <TextField
      autoFocus
      label="Stand-in calendar"
      hint={ISO_DATE_FORMAT}
      placeholder={value}
      onChangeText={pickIfAllowed}
    />
  );
}
