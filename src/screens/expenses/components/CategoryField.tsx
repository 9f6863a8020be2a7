import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { FieldFrame } from '../../../components/TextField';
import type { ExpenseCategory } from '../../../services/generated';
import { CATEGORIES, CATEGORY_ICONS } from '../categories';

interface CategoryFieldProps {
  value: ExpenseCategory;
  onChange: (category: ExpenseCategory) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('expenses.category')}>
      <Row gap="sm" wraps>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            fills
            icon={CATEGORY_ICONS[category]}
            label={t(`expenses.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
