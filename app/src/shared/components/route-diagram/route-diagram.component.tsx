import type { Operator, Route } from '@railticket/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../hooks/wording.hook';
import { radius, space } from '../../theme/theme';
import { themedStyles } from '../../theme/theme.hook';
import { formatKm } from '../../utils/format.util';
import { Row } from '../stack.component';
import { StationNumbers } from '../station-sign.component';
import { Text } from '../text.component';
import { diagramRows } from './diagram-row.util';

interface TrackProps {
  before?: Operator;
  after?: Operator;
  stop?: 'end' | 'between';
  children: ReactNode;
}

/** A row with its piece of track, which stretches as the text grows. */
function TrackRow({ before, after, stop, children }: TrackProps) {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.track}>
        <View style={[styles.rail, before && styles[before]]} />
        <View style={[styles.rail, after && styles[after]]} />
        {stop && <View style={[styles.stop, styles[stop]]} />}
      </View>
      <Row grow wrap style={styles.words}>
        {children}
      </Row>
    </Row>
  );
}

/** A route as a line diagram, whose colour changes where partner track starts. */
export function RouteDiagram({ route }: { route: Route }) {
  const { name, list } = useWording();
  return (
    <View>
      {diagramRows(route).map((row, index) => {
        if ('leg' in row) {
          const { operator, operatorName, line, operatingKm } = row.leg;
          const partner = operator === 'partner';
          return (
            <TrackRow key={index} before={operator} after={operator}>
              <Text size="caption" ink={partner ? 'warning' : 'muted'}>
                {partner && `${name(operatorName)}\n`}
                {list([name(line), formatKm(operatingKm)])}
              </Text>
            </TrackRow>
          );
        }
        const { station, via, before, after } = row;
        const end = !before || !after;
        return (
          <TrackRow
            key={index}
            before={before}
            after={after}
            stop={end ? 'end' : 'between'}
          >
            <Text
              size={end ? 'body' : 'label'}
              maxScale={1.6}
              bold={end || via}
              ink={via ? 'accent' : 'text'}
            >
              {name(station)}
            </Text>
            {end && <StationNumbers station={station} />}
          </TrackRow>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  track: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 18,
  },
  rail: { flex: 1, width: 6 },
  main: { backgroundColor: colours.main },
  partner: { backgroundColor: colours.partner },
  stop: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderColor: colours.text,
    backgroundColor: colours.card,
  },
  end: { width: 18, height: 18, borderWidth: 4 },
  between: { width: 12, height: 12, borderWidth: 2 },
  words: { rowGap: 0, paddingVertical: 1, paddingLeft: space.xs },
}));
