// Replaces a subtree that threw while rendering with a page that mounts it again.
import { Component } from 'react';
import Button from './Button';
import FailurePage from './FailurePage';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  remountChildren = () => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailurePage title="Something went wrong" message="This screen could not be shown. Your records are safe.">
        <Button label="Open Plinthbook again" onPress={this.remountChildren} />
      </FailurePage>
    );
  }
}
