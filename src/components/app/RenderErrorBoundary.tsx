import { Component, type ReactNode } from 'react';

import { RecoveryView } from './RecoveryView';

interface BoundaryProps {
  onError(): void;
  children: ReactNode;
}

export class RenderErrorBoundary extends Component<BoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryView reason="renderError" onRetry={() => this.setState({ hasError: false })} />;
  }
}
