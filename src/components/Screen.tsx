import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../context/AppThemeContext';
import { hasErrorCode } from '../services/apiErrors';
import { FLOATING_SHADOWS, GUTTER, MAX_CONTENT_WIDTH, radius, spacing } from '../theme';
import { Stack } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** Stays under the header while the content scrolls: a search field, filter chips. */
  toolbar?: ReactNode;
  /** The floating bar with the screen's main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** The query of the screen's list. If it is not allowed, the screen offers no controls. */
  query?: { error: unknown };
  /** The screen is a form that is saved on the server. */
  isForm?: boolean;
  /** A `ScrollContent` or a list, and any open sheets. */
  children: ReactNode;
}

/** The frame of every screen. Without a `title` it has no header. */
export function Screen(props: ScreenProps): ReactNode {
  const { toolbar, footer, query, isForm, children, ...header } = props;
  const styles = useStyles();
  const hasHeader = header.title !== undefined;
  const isAllowed = !hasErrorCode(query?.error, 'not_allowed');
  const hasFooter = isAllowed && Boolean(footer);
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <Stack style={[styles.top, !hasHeader && styles.withoutHeader]}>
          {hasHeader && <ScreenHeader {...header} actions={isAllowed ? header.actions : []} />}
          <OfflineBanner isInForm={isForm} />
          {isAllowed && toolbar}
        </Stack>
        <View style={[styles.content, hasFooter && styles.underFooter]}>{children}</View>
        {hasFooter && <Stack style={styles.footer}>{footer}</Stack>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  top: { paddingHorizontal: GUTTER, paddingVertical: spacing.md },
  withoutHeader: { paddingTop: spacing.xl },
  content: { flex: 1 },
  // The content scrolls behind the bar's rounded corners.
  underFooter: { marginBottom: -spacing.xl },
  footer: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    padding: 14,
    gap: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOWS[scheme],
  },
}));
