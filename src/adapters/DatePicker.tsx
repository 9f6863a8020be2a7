import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../services/devices/datePicker';
import { ISO_DATE_FORMAT, type IsoDate } from '../utils/dates';

interface PickerOptions {
  mode: 'date';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
  onDismiss: () => void;
}

/** The native pickers work in the phone's time zone, where `new Date(date)` would use UTC. */
const parseLocalDate = (date: IsoDate): Date => moment(date, ISO_DATE_FORMAT).toDate();

function buildPickerOptions(props: DatePickerProps): PickerOptions {
  const { value, minDate, maxDate, onPick, onCancel } = props;
  return {
    mode: 'date',
    value: parseLocalDate(value),
    minimumDate: minDate ? parseLocalDate(minDate) : undefined,
    maximumDate: maxDate ? parseLocalDate(maxDate) : undefined,
    onValueChange: (_event, date) => onPick(moment(date).format(ISO_DATE_FORMAT)),
    onDismiss: onCancel,
  };
}

/** Opens the dialog once. The library's component would reset the selection on each render. */
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(buildPickerOptions(props)));
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { colors, scheme, language } = props.theme;
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      display="inline"
      locale={language}
      themeVariant={scheme}
      accentColor={colors.brandText}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
