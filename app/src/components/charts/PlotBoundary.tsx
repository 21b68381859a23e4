import { Component, type PropsWithChildren } from 'react';

import { AppText } from '@/components/ui/AppText';

/** Shows the values as text when the plot's module fails to load, so that the screen stays usable. */
export class PlotBoundary extends Component<PropsWithChildren<{ fallbackText: string }>> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    const { fallbackText, children } = this.props;
    return this.state.hasFailed ? <AppText variant="caption">{fallbackText}</AppText> : children;
  }
}
