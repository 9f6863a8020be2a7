import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/Chip';
import type { StocktakeRead } from '../../../services/generated';

export type StocktakeTab = 'counted' | 'differences' | 'uncounted';

interface StocktakeTabsProps {
  stocktake: StocktakeRead;
  value: StocktakeTab;
  onChange: (tab: StocktakeTab) => void;
}

export function StocktakeTabs({ stocktake, value, onChange }: StocktakeTabsProps): ReactNode {
  const { t } = useTranslation();
  const tabs: StocktakeTab[] =
    stocktake.status === 'open'
      ? ['counted', 'uncounted', 'differences']
      : ['differences', 'counted'];
  const options = tabs.map(tab => ({ value: tab, label: t(`stocktakes.tabs.${tab}.label`) }));
  return <ChipGroup options={options} value={value} onChange={onChange} />;
}
