import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/announcement.hook';
import { useErrorText } from '../hooks/error-text.hook';
import { radius, space } from '../theme/theme';
import { useToneGround, type Tone } from './badge.component';
import { Button } from './button.component';
import { Icon, type IconName } from './icon.component';
import { Column, Row } from './stack.component';
import { Text } from './text.component';

const ICONS: Record<Tone, IconName> = {
  muted: 'information-circle-outline',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons that resolve it. */
  children?: ReactNode;
}

export function Notice({
  text,
  title,
  tone = 'accent',
  icon,
  children,
}: Props) {
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <Column style={[styles.notice, { backgroundColor: useToneGround(tone) }]}>
      <Row
        style={styles.message}
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
      >
        <Icon name={icon ?? ICONS[tone]} size={20} ink={tone} />
        <Column grow gap="xs">
          {title ? (
            <Text size="label" bold>
              {title}
            </Text>
          ) : null}
          <Text size="label">{text}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Words a failed call or a refusal; draws nothing without one. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return error ? (
    <Notice tone="danger" text={errorText(error)}>
      {onRetry && (
        <Button
          look="secondary"
          label={t('common.retry')}
          onPress={() => onRetry()}
        />
      )}
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.inner },
  message: { alignItems: 'flex-start' },
});
