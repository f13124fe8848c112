import {Component, type ReactNode} from 'react';
import type {CrashReporter} from '../services/system';
import {FailureScreen} from './states/FailureScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasError: boolean}
> {
  override state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.record(error, 'render');
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen
        cause="crash"
        onRetry={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}
