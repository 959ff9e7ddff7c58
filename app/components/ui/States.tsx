import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useOnline } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import type { Loadable } from '../../utils/loadable';
import { SPACE } from '../../utils/look';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={usePalette().text} />
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.message}>
        <Icon name={icon} size={44} tone="muted" />
        <AppText variant="label" centered>
          {title}
        </AppText>
        {text ? (
          <AppText tone="muted" centered>
            {text}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const { t, failure } = useWording();
  const online = useOnline();
  return (
    <EmptyState
      icon={online ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={online ? failure(error) : t('common.needsConnection')}
    >
      <Button kind="outline" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** A query's data if it has any, even from before an error; else its error or a spinner. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return <Loading />;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl, gap: SPACE.lg },
  message: { alignItems: 'center', gap: SPACE.sm },
});
