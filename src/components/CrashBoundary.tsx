import { Component, createContext, type ReactNode } from 'react';
import { i18n } from '../i18n';
import type { CrashReports } from '../services/crashReports';
import { Gate } from './brand';
import { Button } from './ui';

export const CrashReportsContext = createContext<CrashReports | undefined>(undefined);

/** Each screen has its own, so that a fault in one leaves the others, and Flatten, within reach. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  static contextType = CrashReportsContext;

  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: Error) {
    (this.context as CrashReports | undefined)?.report(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Gate heading={i18n.t('crash.title')} intro={i18n.t('crash.message')}>
        <Button label={i18n.t('retry')} onPress={() => this.setState({ crashed: false })} />
      </Gate>
    );
  }
}
