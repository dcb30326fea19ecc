import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { BottomInset, InsetView } from './layout/InsetView';
import { ScrollBody } from './layout/ScrollBody';
import { MessageView } from './MessageView';

type BoundaryProps = PropsWithChildren<{ onError: () => void }>;

interface BoundaryState {
  hasError: boolean;
}

/** Replaces the app with a retry screen when rendering throws. */
export class RenderErrorBoundary extends Component<
  BoundaryProps,
  BoundaryState
> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <InsetView background="background">
        <ScrollBody>
          <MessageView
            icon="construct-outline"
            title="Something went wrong"
            message="Headroom could not show this screen. Everything that you saved is still on this device."
            action={{
              label: 'Try again',
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScrollBody>
        <BottomInset />
      </InsetView>
    );
  }
}
