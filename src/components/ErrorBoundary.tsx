import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import type { CrashReporter } from '../services/dependencies';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { contentStyles } from './ScrollContent';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error and offers to remount `children`. The store above it keeps the draft. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.recordError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onReopen={() => this.setState({ hasError: false })} />;
  }
}

/** Renders outside the navigator and the query client, so it can use neither. */
function CrashNotice({ onReopen }: { onReopen: () => void }): ReactNode {
  const { t } = useTranslation();
  const { scheme, direction } = useAppTheme();
  return (
    <View style={{ flex: 1, direction }}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Screen footer={<Button icon="refresh" label={t('device.crashAction')} onPress={onReopen} />}>
        <ScrollView contentContainerStyle={contentStyles.padded}>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('device.crashTitle')}
            message={t('device.crashMessage')}
          />
        </ScrollView>
      </Screen>
    </View>
  );
}
