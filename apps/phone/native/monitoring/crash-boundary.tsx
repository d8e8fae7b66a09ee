import { Component, type ComponentType, type ReactNode } from 'react';

interface BoundaryState {
  hasCrashed: boolean;
}

/**
 * React Native turns an uncaught render error into a native exception, message included, without
 * calling the global handler. This boundary sends it to that handler, which removes the message.
 */
export function withCrashBoundary(App: ComponentType): ComponentType {
  return class CrashBoundary extends Component<object, BoundaryState> {
    override state = { hasCrashed: false };

    static getDerivedStateFromError(): BoundaryState {
      return { hasCrashed: true };
    }

    override componentDidCatch(error: unknown): void {
      const isFatal = true;
      ErrorUtils.getGlobalHandler()(error, isFatal);
    }

    override render(): ReactNode {
      return this.state.hasCrashed ? null : <App />;
    }
  };
}
