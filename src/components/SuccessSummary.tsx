import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Stack } from './Layout';
import { SuccessMark } from './SuccessMark';

/** Heads the screen that confirms that money has changed hands. */
export function SuccessSummary({ label, amount }: { label: string; amount: string }): ReactNode {
  return (
    <>
      <SuccessMark />
      <Stack gap="none">
        <AppText role="heading" preset="label" color="textSecondary" align="center">
          {label}
        </AppText>
        <AppText preset="amount" align="center" shrinksToFit>
          {amount}
        </AppText>
      </Stack>
    </>
  );
}
