import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, useAppTheme } from '../context/AppThemeContext';
import type { Receipt, ReceiptBlock } from '../domain/receipt';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';

export function ReceiptView({ receipt }: { receipt: Receipt }): ReactNode {
  return (
    <Stack gap="xs" style={useStyles().paper}>
      {receipt.blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
    </Stack>
  );
}

function BlockView({ block }: { block: ReceiptBlock }): ReactNode {
  const { colors } = useAppTheme();
  switch (block.kind) {
    case 'title':
    case 'text':
      return (
        <AppText preset={block.kind === 'title' ? 'section' : 'caption'} align="center">
          {block.text}
        </AppText>
      );
    case 'row':
      return (
        <Row align="flex-start">
          <Stack gap="none" fills>
            <AppText preset={block.isBold ? 'rowTitle' : 'caption'}>{block.label}</AppText>
            {block.detail ? (
              <AppText preset="caption" color="textSecondary">
                {block.detail}
              </AppText>
            ) : null}
          </Stack>
          <AppText preset={block.isBold ? 'rowTitle' : 'caption'}>{block.value}</AppText>
        </Row>
      );
    case 'divider':
      return (
        <Svg width="100%" height={11}>
          <Line x2="100%" y1={5.5} y2={5.5} stroke={colors.fieldBorder} strokeDasharray="3 3" />
        </Svg>
      );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: 6,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 12px rgba(15, 23, 42, 0.12)',
  },
}));
