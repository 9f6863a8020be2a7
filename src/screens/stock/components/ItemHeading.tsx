import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Badge, type BadgeProps } from '../../../components/Badge';
import { Row, Stack } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { getItemName } from '../../../domain/items';
import type { ItemSummary } from '../../../services/generated';

interface ItemHeadingProps {
  item: ItemSummary;
  caption: string;
  badge: BadgeProps | null;
  qty: string;
  qtyCaption: string;
}

/** The top of an item's or a roll's card: the full name, and how much of it is in stock. */
export function ItemHeading({
  item,
  caption,
  badge,
  qty,
  qtyCaption,
}: ItemHeadingProps): ReactNode {
  return (
    <>
      <Row>
        <Swatch item={item} size={56} />
        <Stack gap="none" fills>
          <AppText preset="section">{getItemName(item)}</AppText>
          <Row gap="xs" justify="space-between" wraps>
            <AppText preset="caption" color="textSecondary">
              {caption}
            </AppText>
            {badge && <Badge {...badge} />}
          </Row>
        </Stack>
      </Row>
      <Row gap="sm" align="baseline" wraps>
        <AppText preset="amount" shrinksToFit>
          {qty}
        </AppText>
        <AppText color="textSecondary">{qtyCaption}</AppText>
      </Row>
    </>
  );
}
