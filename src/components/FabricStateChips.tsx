import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from './Chip';
import { FieldFrame } from './TextField';

const FABRIC_STATES = ['uncut', 'remnant', 'damaged'] as const;

export type FabricState = (typeof FABRIC_STATES)[number];

export function buildFabricFlags(state: FabricState): { fabricWasCut: boolean; damaged: boolean } {
  return { fabricWasCut: state !== 'uncut', damaged: state === 'damaged' };
}

interface FabricStateChipsProps {
  value: FabricState;
  onChange: (state: FabricState) => void;
}

/** Asks what became of the fabric on a slip that is being cancelled or voided. */
export function FabricStateChips({ value, onChange }: FabricStateChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('sales.wasFabricCut')} hint={t(`sales.fabricStates.${value}Hint`)}>
      <ChipGroup
        options={FABRIC_STATES.map(state => ({
          value: state,
          label: t(`sales.fabricStates.${state}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
