import type { Ticket } from '@railticket/contract';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { Tappable } from '../../../shared/components/tappable.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { radius, space } from '../../../shared/theme/theme';
import { themedStyles } from '../../../shared/theme/theme.hook';

interface Props {
  tickets: Ticket[];
  shownId: string;
  choose: (id: string) => void;
}

/** Today's tickets, one tap apart: an express ticket is checked together with its fare ticket. */
export function TicketSwitcher({ tickets, shownId, choose }: Props) {
  const { t, name, scope } = useWording();
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  if (tickets.length === 0) {
    return null;
  }
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      aria-label={t('ticket.display.switch')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {tickets.map(({ id, item }) => {
        const shown = id === shownId;
        const line = {
          size: 'caption',
          ink: shown ? 'onAccent' : 'text',
          numberOfLines: 1,
          maxScale: 1.3,
        } as const;
        return (
          <Tappable
            key={id}
            role="tab"
            aria-selected={shown}
            style={[styles.tab, shown && styles.shown]}
            onPress={() => choose(id)}
            onLayout={({ nativeEvent: { layout } }) =>
              shown &&
              strip.current?.scrollTo({
                x: layout.x - layout.width,
                animated: false,
              })
            }
          >
            <Text bold {...line}>
              {name(item)}
            </Text>
            <Text {...line}>{scope(item)}</Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(colours => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  tab: {
    maxWidth: 164,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.inner,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  shown: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
