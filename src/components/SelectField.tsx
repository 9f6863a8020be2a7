import { type ReactNode, useState } from 'react';

import { RowGroup } from './Card';
import type { Option } from './Chip';
import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { type FieldFrameProps, PickerField } from './TextField';

export type SelectOption<Value> = Option<Value> &
  Pick<ListRowProps, 'subtitle' | 'icon' | 'leading' | 'badge'>;

interface SelectProps<Value> {
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SelectSheetProps<Value> extends SelectProps<Value> {
  title: string;
  onClose: () => void;
}

export function SelectSheet<Value>(props: SelectSheetProps<Value>): ReactNode {
  const { title, options, value, onChange, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ value: optionValue, label, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            title={label}
            isSelected={optionValue === value}
            trailing={optionValue === value && <Icon name="checkmark-circle" color="brandText" />}
            onPress={() => {
              onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

interface SelectFieldProps<Value> extends SelectProps<Value>, FieldFrameProps {
  placeholder?: string;
  icon?: IconName;
}

export function SelectField<Value>(props: SelectFieldProps<Value>): ReactNode {
  const { options, value, onChange, ...fieldProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={props.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
