import type { PersonName } from '@railticket/contract';
import { ageOn } from '@railticket/rules';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { FACE_MAX_SCALE, FaceText, japanese } from './face-text.component';

export type Holder = PersonName & { birthDate?: string | null };

export function FaceHolder({
  holder,
  today,
}: {
  holder: Holder;
  today: string;
}) {
  const { nameKanji, nameKana, birthDate } = holder;
  return (
    <Row spread style={styles.holder}>
      <Column grow gap="none">
        {nameKana !== '' && (
          <Text size="caption" maxScale={FACE_MAX_SCALE}>
            {nameKana}
          </Text>
        )}
        <Text size="heading" maxScale={FACE_MAX_SCALE}>
          {japanese.t('ticket.face.holder', { name: nameKanji })}
        </Text>
      </Column>
      {birthDate && (
        <FaceText
          size="heading"
          centred
          say={({ t }) =>
            t('ticket.face.age', { age: ageOn(birthDate, today) })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ holder: { alignItems: 'flex-end' } });
