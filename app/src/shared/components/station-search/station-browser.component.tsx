import type { Line } from '@railticket/contract';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Directory } from '../../hooks/station-search.hook';
import { useWording } from '../../hooks/wording.hook';
import { radius, space } from '../../theme/theme';
import { themedStyles, useColours } from '../../theme/theme.hook';
import { Icon } from '../icon.component';
import { Column } from '../stack.component';
import { Tappable } from '../tappable.component';
import { Text } from '../text.component';
import { linesByName, stationFinder } from './directory.util';
import { listRow } from './list-row.style';
import { StationList } from './station-list.component';
import { StationRow, type StationChoice } from './station-row.component';

function Heading({ text }: { text: string }) {
  return (
    <Text
      size="label"
      bold
      ink="muted"
      role="heading"
      aria-level={2}
      style={useStyles().heading}
    >
      {text}
    </Text>
  );
}

interface LineRowProps {
  line: Line;
  open?: boolean;
  onPress: () => void;
}

function LineRow({ line, open = false, onPress }: LineRowProps) {
  const { t, name, list } = useWording();
  const styles = useStyles();
  const backgroundColor = useColours()[line.operator];
  return (
    <Tappable
      aria-expanded={open}
      style={[styles.line, open && styles.open]}
      onPress={onPress}
    >
      <View style={[styles.track, { backgroundColor }]} />
      <Column grow gap="none">
        <Text bold>{name(line)}</Text>
        <Text size="caption" ink="muted">
          {list([
            line.operator === 'partner' && t('purchase.route.partnerLine'),
            t('purchase.search.stations', { count: line.stationIds.length }),
          ])}
        </Text>
      </Column>
      {open && (
        <Text size="label" bold ink="accent" maxScale={1.4}>
          {t('purchase.search.allLines')}
        </Text>
      )}
      <Icon
        name={open ? 'chevron-up' : 'chevron-forward'}
        size={18}
        ink={open ? 'accent' : 'muted'}
      />
    </Tappable>
  );
}

interface Props extends Directory, StationChoice {
  recent: string[];
}

/** What shows before any typing: recent stations, then the lines and their stations. */
export function StationBrowser({ stations, lines, recent, ...choice }: Props) {
  const { t } = useWording();
  const [openLine, setOpenLine] = useState<Line>();
  const find = useMemo(() => stationFinder(stations), [stations]);
  const namedLines = useMemo(() => linesByName(lines), [lines]);

  if (openLine) {
    return (
      <>
        <LineRow open line={openLine} onPress={() => setOpenLine(undefined)} />
        <StationList
          data={find(openLine.stationIds)}
          renderItem={({ item }) => <StationRow station={item} {...choice} />}
        />
      </>
    );
  }
  const recentStations = find(recent);
  return (
    <StationList
      key="lines"
      data={namedLines}
      ListHeaderComponent={
        <>
          {recentStations.length > 0 && (
            <Heading text={t('purchase.search.recent')} />
          )}
          {recentStations.map(station => (
            <StationRow key={station.id} station={station} {...choice} />
          ))}
          <Heading text={t('purchase.search.byLine')} />
        </>
      }
      renderItem={({ item }) => (
        <LineRow line={item} onPress={() => setOpenLine(item)} />
      )}
    />
  );
}

const useStyles = themedStyles(colours => ({
  heading: {
    paddingTop: space.lg,
    paddingBottom: space.sm,
    paddingHorizontal: space.gutter,
  },
  line: {
    ...listRow(colours),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  open: { backgroundColor: colours.accentSoft },
  track: { alignSelf: 'stretch', width: 6, borderRadius: radius.pill },
}));
