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
    <Row wrap style={styles.part}>
      <Icon name="person-circle" size={44} />
      <Column gap="none" style={styles.part}>
        <Text bold>{nameKanji || t('link.unnamed')}</Text>
        {[nameKana, email && wrapsAtSign(email)].filter(Boolean).map(line => (
          <Text key={line} size="label" ink="muted">
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, flexShrink: 1 } });
