import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/Chip';
import type { RepaymentMethod } from '../../../services/generated';

const METHODS: RepaymentMethod[] = ['cash', 'card', 'bank_transfer'];

export function MethodChips(props: {
  value: RepaymentMethod;
  onChange: (method: RepaymentMethod) => void;
}): ReactNode {
  const { t } = useTranslation();
  const options = METHODS.map(value => ({ value, label: t(`common.methods.${value}`) }));
  return <ChipGroup options={options} {...props} />;
}
