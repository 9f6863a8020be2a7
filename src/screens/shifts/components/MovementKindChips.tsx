import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/Chip';
import type { ManualKind } from '../movementForm';

interface MovementKindChipsProps {
  kinds: ManualKind[];
  value: ManualKind;
  onChange: (kind: ManualKind) => void;
}

export function MovementKindChips({ kinds, ...props }: MovementKindChipsProps): ReactNode {
  const { t } = useTranslation();
  const options = kinds.map(value => ({ value, label: t(`shifts.movements.kinds.${value}`) }));
  return <ChipGroup options={options} {...props} />;
}
