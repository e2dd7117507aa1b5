import { Component, type ReactNode } from 'react';
import { queryClient } from '@/services/cache/queries';
import { CrashScreen } from './CrashScreen';
import { isScreenNotLoaded, ScreenNotLoaded } from './ScreenNotLoaded';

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
  override componentDidCatch(error: unknown): void {
    if (!isScreenNotLoaded(error)) queryClient.clear();
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    const restart = (): void => this.setState({ crash: undefined });
    return isScreenNotLoaded(crash.error) ? (
      <ScreenNotLoaded onLeave={restart} />
    ) : (
      <CrashScreen error={crash.error} onRestart={restart} />
    );
  }
}
