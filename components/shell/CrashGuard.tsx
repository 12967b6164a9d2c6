import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { openingLink } from '@/src/platform/openingLink';

/** Catches a screen that throws. The app then starts again from Home. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = (): { hasCrashed: boolean } => ({ hasCrashed: true });

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="bandage-outline"
          title="That screen hit a snag"
          body="Everything you saved is still here."
        >
          <Button label="Back to Home" onPress={() => this.retry()} />
        </EmptyState>
      </Screen>
    );
  }

  retry(): void {
    openingLink.forget();
    this.setState({ hasCrashed: false });
  }
}
