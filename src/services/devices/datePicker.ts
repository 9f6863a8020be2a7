import type { AppTheme } from '../../theme';
import type { IsoDate } from '../../utils/dates';

/** A picker opens when it is mounted, and ends by calling `onPick` or `onCancel`. */
export interface DatePickerProps {
  value: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  theme: AppTheme;
  onPick: (date: IsoDate) => void;
  onCancel: () => void;
}
