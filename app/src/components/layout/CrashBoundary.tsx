import { Component, type PropsWithChildren } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { logError } from '@/lib/log';

import { CenteredPage } from './CenteredPage';

function CrashPage({ onRetry }: { onRetry(): void }) {
  const { t } = useLocale();
  return (
    <CenteredPage>
      <EmptyState
        icon="construct"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </CenteredPage>
  );
}

export class CrashBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    logError('Rendering', error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashPage onRetry={() => this.setState({ hasError: false })} />;
  }
}
