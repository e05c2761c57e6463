import type { UseQueryResult } from '@tanstack/react-query';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { hasCode } from '../../core/api-error.util';
import { useErrorText } from '../hooks/error-text.hook';
import { space } from '../theme/theme';
import { useColours } from '../theme/theme.hook';
import { Button } from './button.component';
import { Icon, type IconName } from './icon.component';
import { SignInAgainContext } from './sign-in-again.context';
import { Column } from './stack.component';
import { Text } from './text.component';

const SLOW_AFTER_MS = 4000;

export function LoadingState({ text }: { text?: string }) {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  const note = text ?? (slow ? t('common.slow') : undefined);
  return (
    <Column style={styles.state}>
      <ActivityIndicator
        size="large"
        color={useColours().accent}
        aria-label={t('common.loading')}
      />
      {note && (
        <Text size="label" ink="muted" centred aria-live="polite">
          {note}
        </Text>
      )}
    </Column>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyProps) {
  return (
    <Column gap="sm" style={styles.state}>
      <Icon name={icon} size={40} ink="muted" />
      <Text bold centred>
        {title}
      </Text>
      {text ? (
        <Text size="label" ink="muted" centred>
          {text}
        </Text>
      ) : null}
      {children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const signInAgain = useContext(SignInAgainContext);
  const errorText = useErrorText();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      text={errorText(error)}
    >
      {signInAgain && hasCode(error, 'unauthenticated') ? (
        <Button label={t('auth.signInAgain')} onPress={signInAgain} />
      ) : (
        <Button
          look="secondary"
          label={t('common.retry')}
          onPress={() => onRetry()}
        />
      )}
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  query: Pick<
    UseQueryResult<Data>,
    'data' | 'error' | 'isPaused' | 'isFetching'
  > & {
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** A query's data, or its loading, offline or error state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline')}
        text={t('common.offlineWait')}
      />
    );
  }
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  actions: { marginTop: space.sm, maxWidth: '100%' },
});
