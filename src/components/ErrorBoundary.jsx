import { Component } from "react";
import { ErrorScreen } from "./ErrorScreen";

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        message="This screen couldn’t be shown. What you logged is still saved."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
