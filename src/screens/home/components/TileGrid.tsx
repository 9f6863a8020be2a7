import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useMember } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { spacing } from '../../../theme';
import { hasBranchFilter, TILES } from '../tiles';

/** Returns 3 or 4, whichever leaves the fewer empty cells in the last row. */
function computeColumnCount(tileCount: number): number {
  const countCells = (columnCount: number): number =>
    Math.ceil(tileCount / columnCount) * columnCount;
  return countCells(3) < countCells(4) ? 3 : 4;
}

export function TileGrid({ showsAllBranches }: { showsAllBranches: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasPermission, hasSeveralBranches } = useMember();
  const tiles = TILES.filter(
    ({ route, permission }) =>
      hasPermission(permission) && (route !== 'Transfers' || hasSeveralBranches),
  );
  const columnCount = useIsNarrowScreen() ? 3 : computeColumnCount(tiles.length);
  const width = `${Math.floor(100 / columnCount)}%` as const;

  function openTile(route: (typeof TILES)[number]['route']): void {
    if (showsAllBranches && hasBranchFilter(route)) navigation.navigate(route, {});
    else navigation.navigate(route);
  }

  return (
    <Card gap="none" wraps style={styles.grid}>
      {tiles.map(({ route, icon }) => (
        <Touchable
          key={route}
          label={t(`home.tiles.${route}`)}
          onPress={() => openTile(route)}
          style={[styles.tile, { width }]}
        >
          <IconTile name={icon} />
          <AppText preset="badge" align="center" shrinksToFit>
            {t(`home.tiles.${route}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', padding: spacing.sm },
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
