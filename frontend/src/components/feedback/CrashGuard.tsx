import { Component, type ReactNode } from 'react';
import { queryClient } from '@/services/cache/queries';
import { CrashScreen } from './CrashScreen';

interface CrashState {
  crash?: { error: unknown };
}

/** Sits inside the root layout, so that the outbox keeps sending after a crash. */
export class CrashGuard extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = {};

  static getDerivedStateFromError(error: unknown): CrashState {
    return { crash: { error } };
  }

  /** The data that caused the crash would cause it again. Its copy on disk stays. */
  override componentDidCatch(): void {
    queryClient.clear();
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <CrashScreen
        error={crash.error}
        onRestart={() => this.setState({ crash: undefined })}
      />
    );
  }
}
