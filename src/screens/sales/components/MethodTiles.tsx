import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon, IconTile } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { PAYMENT_ICONS } from '../../../components/paymentIcons';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import { getMethodAmount, PAYMENT_METHODS, type PaymentEntry } from '../../../domain/payments';
import type { PaymentMethod } from '../../../services/generated';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme';

interface MethodTilesProps {
  total: string;
  entry: PaymentEntry;
  /** One row in place of two. */
  isCompact: boolean;
  onSelect: (method: PaymentMethod) => void;
}

/** The payment methods with their amounts. */
export function MethodTiles({ total, entry, isCompact, onSelect }: MethodTilesProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      gap={isCompact ? 'xs' : 'sm'}
      align="stretch"
      wraps={!isCompact}
      style={isCompact ? styles.row : styles.grid}
    >
      {PAYMENT_METHODS.map(method => (
        <MethodTile
          key={method}
          method={method}
          amount={getMethodAmount(entry, total, method)}
          isActive={method === entry.activeMethod}
          isCompact={isCompact}
          onPress={() => onSelect(method)}
        />
      ))}
    </Row>
  );
}

interface MethodTileProps {
  method: PaymentMethod;
  amount: Big;
  isActive: boolean;
  isCompact: boolean;
  onPress: () => void;
}

function MethodTile({ method, amount, isActive, isCompact, onPress }: MethodTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormatters();
  const styles = useStyles();
  const name = t(`common.methods.${method}`);
  const amountText = isActive || amount.gt(0) ? formatShortAmount(amount) : null;
  const Content = isCompact ? CompactTileContent : TileContent;
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      label={amountText ? `${name}, ${amountText}` : name}
      onPress={onPress}
      style={[
        styles.tile,
        isCompact ? [styles.rowTile, amountText !== null && styles.wideTile] : styles.gridTile,
        isActive && styles.activeTile,
      ]}
    >
      <Content method={method} amountText={amountText} />
    </Touchable>
  );
}

interface TileContentProps {
  method: PaymentMethod;
  amountText: string | null;
}

function TileContent({ method, amountText }: TileContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <IconTile name={PAYMENT_ICONS[method]} size={40} />
      <Stack gap="none" fills>
        <AppText
          preset={amountText ? 'caption' : 'control'}
          color={amountText ? 'textSecondary' : 'textPrimary'}
          shrinksToFit
        >
          {t(`common.methods.${method}`)}
        </AppText>
        {amountText && (
          <AppText preset="title" shrinksToFit>
            {amountText}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}

function CompactTileContent({ method, amountText }: TileContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {amountText ? (
        <AppText preset="section" align="center" shrinksToFit>
          {amountText}
        </AppText>
      ) : (
        <Row justify="center">
          <Icon name={PAYMENT_ICONS[method]} color="brandText" />
        </Row>
      )}
      <AppText preset="badge" color="textSecondary" align="center" shrinksToFit>
        {t(`sales.shortMethods.${method}`)}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexGrow: 1, maxHeight: 200, alignContent: 'stretch' },
  row: { flexGrow: 1, maxHeight: 72 },
  tile: {
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  gridTile: { flexBasis: '45%', flexGrow: 1, minHeight: 68, paddingHorizontal: 10 },
  rowTile: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  wideTile: { flex: 2 },
  activeTile: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
}));
