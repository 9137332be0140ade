import {Component, type ReactNode} from 'react';

interface ErrorBoundaryProps {
  fallback: (retry: () => void) => ReactNode;
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasCrashed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasCrashed: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasCrashed
      ? this.props.fallback(() => this.setState({hasCrashed: false}))
      : this.props.children;
  }
}
