import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useMember } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { spacing } from '../../../theme';
import { TILES } from '../tiles';

export function TileGrid(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasPermission, hasSeveralBranches } = useMember();
  const tiles = TILES.filter(
    ({ route, permission }) =>
      hasPermission(permission) && (route !== 'Transfers' || hasSeveralBranches),
  );
  return (
    <Card gap="none" wraps style={styles.grid}>
      {tiles.map(({ route, icon }) => (
        <Touchable
          key={route}
          label={t(`home.tiles.${route}`)}
          onPress={() => navigation.navigate(route)}
          style={styles.tile}
        >
          <IconTile name={icon} />
          <AppText preset="badge" align="center">
            {t(`home.tiles.${route}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', padding: spacing.sm },
  tile: { width: '25%', alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
});
