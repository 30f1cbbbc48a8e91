import {Component, type ReactNode} from 'react';
import type {CrashReports} from '../../shared/services';
import {FailureScreen} from './FailureScreen';

interface Props {
  crashReports: CrashReports;
  children: ReactNode;
}

interface State {
  crashed: boolean;
}

/** Reports a screen that threw, and offers the way back to the Timer. */
export class CrashBoundary extends Component<Props, State> {
  override state: State = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReports.record(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <FailureScreen
        cause="crashed"
        onRetry={() => this.setState({crashed: false})}
      />
    ) : (
      this.props.children
    );
  }
}
