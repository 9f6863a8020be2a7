import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../context/AppThemeContext';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { TextLink, type TextLinkProps } from './TextLink';

interface SectionTitleProps {
  title: string;
  action?: TextLinkProps | false;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.row}>
      <View style={styles.bar} />
      <AppText role="heading" preset="section" style={styles.title}>
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginTop: spacing.xs },
  bar: { width: 4, height: 16, borderRadius: 2, backgroundColor: colors.brand },
  title: { flex: 1 },
}));
