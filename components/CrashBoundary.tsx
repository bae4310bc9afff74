import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { useWords } from '@/contexts/LanguageContext';
import { reportError, safeToLog } from '@/lib/platform/crashReports';
import { watchUncaughtErrors } from '@/lib/platform/uncaughtErrors';

function Crashed({ onReopen }: { onReopen(): void }): ReactNode {
  const t = useWords();
  return (
    <Screen title={t('trouble.crashTitle')}>
      <ScreenBody>
        <Txt>{t('trouble.crashBody')}</Txt>
        <Button label={t('trouble.reopen')} onPress={onReopen} />
      </ScreenBody>
    </Screen>
  );
}

interface State {
  crashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { crashed: false };
  private stopWatching?: () => void;

  static getDerivedStateFromError(error: unknown): State {
    // React logs the error before `componentDidCatch`, so its text has to go now.
    safeToLog(error);
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override componentDidMount(): void {
    this.stopWatching = watchUncaughtErrors(() => this.setState({ crashed: true }));
  }

  override componentWillUnmount(): void {
    this.stopWatching?.();
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onReopen={() => this.setState({ crashed: false })} />;
  }
}
