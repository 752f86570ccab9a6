import { StatusBar } from 'expo-status-bar';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/tokens';

import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { useIsDarkTheme } from './useColors';

function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const isDark = useIsDarkTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column
      flex={1}
      paddingTop={insets.top}
      paddingBottom={insets.bottom}
      backgroundColor="background"
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: space.lg }}>
        <EmptyState
          icon="tool"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
        />
      </ScrollView>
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
