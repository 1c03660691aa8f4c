import {Component, type ReactNode} from 'react';
import Failure from './Failure';

interface Props {
  children: ReactNode;
}

interface State {
  error: unknown;
}

class ErrorBoundary extends Component<Props, State> {
  override state: State = {error: null};

  static getDerivedStateFromError = (error: unknown): State => ({error});

  override render(): ReactNode {
    return this.state.error ? (
      <Failure
        title="Something went wrong"
        error={this.state.error}
        onRetry={() => this.setState({error: null})}
      />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
