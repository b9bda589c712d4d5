import {Component, type ReactNode} from 'react';
import {CrashScreen} from './StartupScreens';

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Replaces the screens after a render error. The store lives above it, so sync keeps running. */
export class ErrorBoundary extends Component<{children: ReactNode}, ErrorBoundaryState> {
  state: ErrorBoundaryState = {hasCrashed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasCrashed: true};
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onReload={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}
