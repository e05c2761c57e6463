import { Component, type ReactNode } from 'react';
import { reportCrash } from '../core/crash-report.service';
import { Button } from '../shared/components/button.component';
import { Screen } from '../shared/components/screen.component';
import { EmptyState } from '../shared/components/state.component';
import { i18n } from '../shared/texts/i18n';

/** Keeps a fault in one screen from taking the rider's tickets down with it. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: Error) {
    reportCrash(error);
  }

  render() {
    return this.state.crashed ? (
      <Screen title="">
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('common.crashed')}
          text={i18n.t('common.crashedHint')}
        >
          <Button
            label={i18n.t('common.retry')}
            onPress={() => this.setState({ crashed: false })}
          />
        </EmptyState>
      </Screen>
    ) : (
      this.props.children
    );
  }
}
