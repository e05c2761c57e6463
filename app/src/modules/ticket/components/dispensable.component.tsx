import { Component, type ReactNode } from 'react';
import { reportCrash } from '../../../core/crash-report.service';

interface Props {
  children: ReactNode;
  instead?: ReactNode;
}

/** A part that the ticket can do without. If it fails, the ticket stays on screen. */
export class Dispensable extends Component<Props> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  componentDidCatch(error: Error) {
    reportCrash(error);
  }

  render() {
    return this.state.failed ? this.props.instead : this.props.children;
  }
}
