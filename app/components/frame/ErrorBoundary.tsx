import { Component, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../store/api';
import { useAppDispatch } from '../../store/hooks/state';
import { reportError } from '../../utils/crashReports';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/States';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Screen } from './Screen';

interface Props {
  /** Around one screen, whose way back must stay. */
  screen?: boolean;
  children: ReactNode;
}

function Broken({ screen, onRetry }: { screen?: boolean; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useAnnouncement(t('broken.title'));
  // The data that broke it would break it again.
  useEffect(() => void dispatch(api.util.invalidateTags(['Billing', 'CheckIns'])), [dispatch]);
  const message = (
    <EmptyState icon="alert-circle-outline" title={t('broken.title')} text={t('broken.text')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
  return screen ? <Screen title={t('appName')}>{message}</Screen> : message;
}

/** Reports what could not be drawn, and offers to draw it again. The rest of the app goes on. */
export class ErrorBoundary extends Component<Props, { broken: boolean }> {
  override state = { broken: false };

  static getDerivedStateFromError(): { broken: boolean } {
    return { broken: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  override render(): ReactNode {
    const { screen, children } = this.props;
    if (!this.state.broken) return children;
    return <Broken screen={screen} onRetry={() => this.setState({ broken: false })} />;
  }
}
