import type { SoldItem } from '@railticket/contract';
import { StyleSheet } from 'react-native';
import { Text } from '../../../../shared/components/text.component';
import { Column, Row } from '../../../../shared/components/stack.component';
import { useFittedType } from '../../hooks/fitted-type.hook';
import { FaceText } from './face-text.component';

const NAME_ROOM = 136;
const LARGEST_NAME = 38;
const SMALLEST_NAME = 19;

/** Where the ticket goes: its two ends and via, or its areas. */
export function FaceSection({ item }: { item: SoldItem }) {
  const fitted = useFittedType();
  const { section } = item;
  if (!section) {
    return (
      <Column gap="none">
        <FaceText size="title" centred say={({ scope }) => scope(item)} />
        <FaceText
          size="label"
          centred
          say={({ t }) => t('ticket.face.unlimited')}
        />
      </Column>
    );
  }
  const end = (station: typeof section.origin) => {
    const size = NAME_ROOM / station.name.length;
    return (
      <Column grow>
        <FaceText
          bold
          centred
          maxScale={1}
          style={fitted(Math.max(SMALLEST_NAME, Math.min(LARGEST_NAME, size)))}
          say={({ name }) => name(station)}
        />
      </Column>
    );
  };
  return (
    <Column gap="xs">
      <Row gap="xs">
        {end(section.origin)}
        <Text bold maxScale={1} style={[styles.arrow, fitted(30)]}>
          {section.bothWays ? '⇔' : '→'}
        </Text>
        {end(section.dest)}
      </Row>
      {section.via.length > 0 && (
        <FaceText size="label" centred say={({ via }) => via(section.via)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ arrow: { flexShrink: 0 } });
