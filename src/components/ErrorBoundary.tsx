import { Component, type ReactNode } from 'react';
import { StartupScreen } from './StartupScreen';
import { StatusMessage } from './ui/StatusMessage';

/** Replaces `children` when they throw while rendering, and mounts them afresh on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    const clearError = () => this.setState({ hasError: false });
    return (
      <StartupScreen>
        <StatusMessage
          icon="alert-triangle"
          title="Something went wrong"
          message="Your projects and recordings are safe. Go back to your library to carry on."
          actions={[{ label: 'Back to library', variant: 'main', onPress: clearError }]}
        />
      </StartupScreen>
    );
  }
}
