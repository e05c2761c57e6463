import type { PersonName } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';

const wrapsAtSign = (email: string) => email.replace('@', '\u200b@');

/** An account by its name, reading and address, as far as they are known. */
export function Person({
  nameKanji,
  nameKana,
  email,
}: PersonName & { email?: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.part}>
      <Row wrap>
        <Icon name="person-circle" size={44} />
        <Column gap="none" style={styles.part}>
          <Text bold>{nameKanji || t('link.unnamed')}</Text>
          {nameKana !== '' && (
            <Text size="label" ink="muted">
              {nameKana}
            </Text>
          )}
        </Column>
      </Row>
      {email !== undefined && (
        <Text size="label" ink="muted">
          {wrapsAtSign(email)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, flexShrink: 1 } });
