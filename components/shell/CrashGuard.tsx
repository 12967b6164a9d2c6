import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Curtain } from '@/components/ui/Curtain';
import { openingLink } from '@/src/platform/openingLink';

/** Catches a screen that throws. The app then starts again from Home. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = (): { hasCrashed: boolean } => ({ hasCrashed: true });

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Curtain title="That screen hit a snag" body="Everything you saved is still here.">
        <Button label="Back to Home" onPress={() => this.retry()} />
      </Curtain>
    );
  }

  retry(): void {
    openingLink.forget();
    this.setState({ hasCrashed: false });
  }
}
