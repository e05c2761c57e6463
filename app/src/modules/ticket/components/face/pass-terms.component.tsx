import type { PassSelection } from '@railticket/contract';
import { schoolLevelOf } from '@railticket/rules';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import type { Wording } from '../../../../shared/utils/wording.util';
import { useFittedType } from '../../hooks/fitted-type.hook';
import { FaceMark } from './face-mark.component';
import { FaceText, japanese } from './face-text.component';

/** 通勤 or 通学 with its level, and 小児. */
export function PassMarks(selection: PassSelection) {
  const level = schoolLevelOf(selection);
  return (
    <Row wrap style={styles.marks}>
      <FaceMark
        reversed
        say={({ t }) => t(level ? 'pass.uses.school' : 'pass.uses.work')}
      />
      {level && <FaceMark say={({ t }) => t(`pass.levels.${level}`)} />}
      {selection.childCount > 0 && (
        <FaceMark reversed say={({ t }) => t('common.child')} />
      )}
    </Row>
  );
}

interface Props {
  validFrom: string;
  validTo: string;
}

/** The end date's month and day are the largest type on the screen, as on a paper pass. */
export function PassPeriod({ validFrom, validTo }: Props) {
  const fitted = useFittedType();
  const until = ({ t, date }: Wording) =>
    t('ticket.face.until', { date: date(validTo, 'full') });
  const pieces = until(japanese).split(/(\d+)(?=[月日])/);
  return (
    <Column gap="none">
      <FaceText
        size="label"
        centred
        inline
        say={({ t, date }) =>
          t('ticket.face.from', { date: date(validFrom, 'full') })
        }
      />
      <FaceText centred say={until}>
        <Row accessible gap="none" testID="pass-end-date" style={styles.end}>
          {pieces.map((piece, at) => (
            <Text
              key={at}
              bold
              maxScale={1}
              style={at % 2 ? fitted(60, 1.1) : fitted(18)}
            >
              {piece}
            </Text>
          ))}
        </Row>
      </FaceText>
    </Column>
  );
}

const styles = StyleSheet.create({
  marks: { justifyContent: 'center' },
  end: { justifyContent: 'center', alignItems: 'baseline' },
});
