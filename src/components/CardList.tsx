import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { createThemedStyles } from '../context/AppThemeContext';
import { radius, spacing } from '../theme';
import { Divider } from './Card';
import { Stack } from './Layout';
import { contentStyles, useRefreshControl } from './ScrollContent';

export interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** By default the items are rows of one card. With "cards", each draws a card of its own. */
  layout?: 'rows' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onEndReached?: () => void;
}

/** A virtualized list that fills a screen, with pull to refresh. */
export function CardList<Item>(props: CardListProps<Item>): ReactNode {
  const { items, getKey, renderItem, layout = 'rows', header, footer, empty, onEndReached } = props;
  const styles = useStyles();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        layout === 'cards' ? (
          <View style={index > 0 && styles.spaced}>{renderItem(item)}</View>
        ) : (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === items.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider />}
            {renderItem(item)}
          </View>
        )
      }
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListFooterComponent={footer ? <Stack style={styles.spaced}>{footer}</Stack> : null}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      onEndReached={onEndReached}
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={contentStyles.padded}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { marginBottom: spacing.md },
  spaced: { marginTop: spacing.md },
  empty: { flexGrow: 1 },
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
