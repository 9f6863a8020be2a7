import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/Layout';

/** The secondary actions under a record's card. A `false` action is left out. */
export function ActionRow({ actions }: { actions: (ButtonProps | false)[] }): ReactNode {
  if (!actions.some(Boolean)) return null;
  return (
    <Row gap="sm" wraps>
      {actions.map(
        action =>
          action && <Button key={action.label} fills isCompact variant="neutral" {...action} />,
      )}
    </Row>
  );
}
