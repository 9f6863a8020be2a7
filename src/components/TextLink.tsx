import type { ReactNode } from 'react';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
}

export function TextLink({ label, onPress }: TextLinkProps): ReactNode {
  return (
    <Touchable label={label} hitSlop={spacing.lg} onPress={() => onPress()}>
      <AppText preset="control" color="brandText">
        {label}
      </AppText>
    </Touchable>
  );
}
