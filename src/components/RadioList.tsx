import type { ReactNode } from 'react';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { SelectOption } from './SelectField';
import { Touchable } from './Touchable';

interface RadioListProps<Value> {
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A card of choices that are all in view, for options that need a line of explanation. */
export function RadioList<Value>({ options, value, onChange }: RadioListProps<Value>): ReactNode {
  return (
    <RowGroup>
      {options.map(({ value: optionValue, label, ...row }) => {
        const isSelected = optionValue === value;
        const indicator = (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'brandText' : 'fieldBorder'}
            size={24}
          />
        );
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            label={[label, row.subtitle].filter(Boolean).join(', ')}
            onPress={() => onChange(optionValue)}
          >
            <ListRow {...row} title={label} trailing={indicator} />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
