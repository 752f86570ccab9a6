import { StatusBar } from 'expo-status-bar';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { useIsDarkTheme } from './useColors';

function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const isDark = useIsDarkTheme();
  return (
    <Column flex={1} padding="lg" backgroundColor="background">
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <EmptyState
        icon="tool"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
      />
    </Column>
  );
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  onRetry?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  retryRender = () => {
    this.props.onRetry?.();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={this.retryRender} />;
  }
}
