import type { StationLabel } from '@railticket/contract';
import { View } from 'react-native';
import { useWording } from '../hooks/wording.hook';
import { radius, space } from '../theme/theme';
import { themedStyles, useColours } from '../theme/theme.hook';
import { Column, Row } from './stack.component';
import { Text } from './text.component';

/** The station's numbers as on its signs, ringed in its operator's colour. */
export function StationNumbers({
  station,
  greyed,
}: {
  station: StationLabel;
  greyed?: boolean;
}) {
  const styles = useStyles();
  const borderColor = useColours()[greyed ? 'outline' : station.operator];
  return (
    <Row gap="xs" wrap style={styles.numbers}>
      {station.numbers.map(number => (
        <View key={number} style={[styles.number, { borderColor }]}>
          <Text size="caption" bold ink={greyed ? 'muted' : 'text'}>
            {number}
          </Text>
        </View>
      ))}
    </Row>
  );
}

interface Props {
  station: StationLabel;
  size?: 'body' | 'heading';
  greyed?: boolean;
}

/** Name, reading and number badges. */
export function StationSign({ station, size = 'body', greyed }: Props) {
  const styles = useStyles();
  const { language, name } = useWording();
  return (
    <Row wrap spread style={styles.sign}>
      <Column gap="none" style={styles.numbers}>
        <Text
          size={size}
          maxScale={size === 'heading' ? 1.6 : 2}
          bold
          ink={greyed ? 'muted' : 'text'}
        >
          {name(station)}
        </Text>
        <Text size="caption" ink="muted">
          {language === 'ja' ? station.kana : station.name}
        </Text>
      </Column>
      <StationNumbers station={station} greyed={greyed} />
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  sign: { flexGrow: 1, flexShrink: 1, rowGap: space.xs },
  numbers: { flexShrink: 1 },
  number: {
    paddingHorizontal: space.xs + 2,
    borderWidth: 2,
    borderRadius: radius.inner,
    backgroundColor: colours.card,
  },
}));
