import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLogoUrl, type Receipt } from '../domain/receipt';
import { useLogo } from '../hooks/logos';
import { spacing } from '../theme';
import { PAPER_COLOR, ReceiptBlocks } from './ReceiptBlocks';

export function ReceiptView({ receipt }: { receipt: Receipt }): ReactNode {
  const logo = useLogo(findLogoUrl(receipt));
  return (
    <View style={styles.paper}>
      <ReceiptBlocks receipt={receipt} logo={logo} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '92%',
    maxWidth: 380,
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: 6,
    backgroundColor: PAPER_COLOR,
    boxShadow: '0 2px 12px rgba(15, 23, 42, 0.12)',
  },
});
