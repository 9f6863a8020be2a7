import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/Chip';
import { Row, Stack } from '../../../components/Layout';
import { SectionTitle } from '../../../components/SectionTitle';
import { Swatch } from '../../../components/Swatch';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import { type Catalogue, filterItems, findItem } from '../../../domain/catalogue';
import { computeTotalQty, getItemName } from '../../../domain/items';
import { useQuickPicks } from '../../../hooks/slips';
import type { CatalogueItem } from '../../../services/generated';
import { radius, spacing } from '../../../theme';
import { joinParts } from '../../../utils/formatters';

const PICK_COUNT = 12;

interface QuickPicksProps {
  catalogue: Catalogue;
  onPick: (item: CatalogueItem) => void;
}

/** The branch's best sellers, filled up from its stock while it has few sales. */
export function QuickPicks({ catalogue, onPick }: QuickPicksProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormatters();
  const styles = useStyles();
  const variantIds = useQuickPicks().data?.variantIds ?? [];
  const bestSellers = variantIds
    .flatMap(id => findItem(catalogue, id) ?? [])
    .filter(item => !item.archived);
  const stockedItems = useMemo(
    () => filterItems(catalogue, item => computeTotalQty(item).gt(0), PICK_COUNT),
    [catalogue],
  );
  const items = [...new Set([...bestSellers, ...stockedItems])].slice(0, PICK_COUNT);
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('sales.quickPicks')} />
      <ChipRow>
        {items.map(item => (
          <Touchable
            key={item.variantId}
            label={getItemName(item)}
            onPress={() => onPick(item)}
            style={styles.pick}
          >
            <Row gap="sm">
              <Swatch item={item} size={36} />
              <AppText
                preset="caption"
                color="textSecondary"
                numberOfLines={2}
                style={styles.color}
              >
                {item.color}
              </AppText>
            </Row>
            <Stack gap="none">
              <AppText preset="control" numberOfLines={1}>
                {joinParts(item.productName, item.size)}
              </AppText>
              <AppText preset="caption" color="textSecondary" shrinksToFit>
                {t(`common.pricePer.${item.unit}`, { price: formatShortAmount(item.price) })}
              </AppText>
            </Stack>
          </Touchable>
        ))}
      </ChipRow>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  color: { flexShrink: 1 },
  pick: {
    minWidth: 88,
    maxWidth: 140,
    gap: spacing.sm,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
}));
