import type { ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import { useFormatters } from '../../../context/MemberContext';
import { joinParts } from '../../../utils/formatters';
import type { DraftEntry } from '../purchaseDraft';

interface EntryChipProps {
  entry: DraftEntry;
  onPress: () => void;
}

export function EntryChip({ entry: { count, qty, roll }, onPress }: EntryChipProps): ReactNode {
  const meters = useFormatters().formatMeters(qty);
  const label = joinParts(roll?.rollNo, count > 1 ? `${count} × ${meters}` : meters);
  return <Chip label={label} onPress={onPress} />;
}
