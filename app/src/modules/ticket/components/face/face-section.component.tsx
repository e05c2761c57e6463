import type { Named, SoldItem, StationLabel } from '@railticket/contract';
import { StyleSheet } from 'react-native';
import { Text } from '../../../../shared/components/text.component';
import { Column, Row } from '../../../../shared/components/stack.component';
import type { Wording } from '../../../../shared/utils/wording.util';
import { useFittedType } from '../../hooks/fitted-type.hook';
import { FaceText } from './face-text.component';

const NAMES_ROOM = 250;
const LARGEST_NAME = 40;
const SMALLEST_NAME = 22;

const partnerCover = (lines: Named[], { t, name }: Wording) =>
  lines.length > 0
    ? t('ticket.face.withPartner', {
        lines: [...new Set(lines.map(name))].join(t('common.nameSeparator')),
      })
    : t('ticket.face.withoutPartner');

/** Where the ticket goes: its two ends and via, or its areas. */
export function FaceSection({ item }: { item: SoldItem }) {
  const fitted = useFittedType();
  const { section, partnerLines = [] } = item;
  if (!section) {
    return (
      <Column gap="none">
        <FaceText
          bold
          centred
          maxScale={1}
          style={fitted(34)}
          say={({ scope }) => scope(item)}
        />
        <FaceText
          size="label"
          centred
          inline
          say={({ t }) => t('ticket.face.unlimited')}
        />

        <FaceText
          size="label"
          bold
          centred
          inline
          say={wording => partnerCover(partnerLines, wording)}
        />
      </Column>
    );
  }
  const letters = section.origin.name.length + section.dest.name.length;
  const size = Math.min(LARGEST_NAME, NAMES_ROOM / letters);
  const type = fitted(Math.max(SMALLEST_NAME, size));
  const end = (station: StationLabel) => (
    <FaceText
      bold
      centred
      maxScale={1}
      style={type}
      say={({ name }) => name(station)}
    />
  );
  return (
    <Column gap="none">
      <Row gap="md" style={styles.ends}>
        {end(section.origin)}
        <Text
          bold
          maxScale={1}
          style={[styles.arrow, fitted(28), { lineHeight: type.lineHeight }]}
        >
          {section.bothWays ? '⇔' : '→'}
        </Text>
        {end(section.dest)}
      </Row>
      {section.via.length > 0 && (
        <FaceText
          size="label"
          centred
          inline
          say={({ via }) => via(section.via)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ends: { justifyContent: 'center', alignItems: 'flex-start' },
  arrow: { flexShrink: 0 },
});
