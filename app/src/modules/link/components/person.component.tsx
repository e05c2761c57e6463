import type { PersonName } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';

/** An account by its name, reading and address, as far as they are known. */
export function Person({
  nameKanji,
  nameKana,
  email,
}: PersonName & { email?: string }) {
  const { t } = useTranslation();
  return (
    <Row grow gap="md">
      <Icon name="person-circle" size={44} />
      <Column grow gap="none">
        <Text bold>{nameKanji || t('link.unnamed')}</Text>
        {[nameKana, email].filter(Boolean).map(line => (
          <Text key={line} size="label" ink="muted">
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}
