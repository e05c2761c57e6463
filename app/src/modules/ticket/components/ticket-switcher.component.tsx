import type { Ticket } from '@railticket/contract';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { Tappable } from '../../../shared/components/tappable.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { radius, space } from '../../../shared/theme/theme';
import { themedStyles } from '../../../shared/theme/theme.hook';
import { tabLines } from '../utils/ticket-format.util';

/** How much of the tab before the chosen one stays in view. */
const PEEK = 56;

interface Props {
  tickets: Ticket[];
  shownId: string;
  choose: (id: string) => void;
}

/** Today's tickets, one tap apart: an express ticket is checked together with its one-way ticket. */
export function TicketSwitcher({ tickets, shownId, choose }: Props) {
  const wording = useWording();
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
      aria-label={wording.t('ticket.display.switch')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {tickets.map(ticket => {
        const shown = ticket.id === shownId;
        const line = {
          size: 'caption',
          ink: shown ? 'onAccent' : 'text',
          maxScale: 1.3,
        } as const;
        const [what, where] = tabLines(ticket, tickets, wording);
        return (
          <Tappable
            key={ticket.id}
            role="tab"
            aria-selected={shown}
            style={[styles.tab, shown && styles.shown]}
            onPress={() => choose(ticket.id)}
            onLayout={({ nativeEvent: { layout } }) =>
              shown &&
              strip.current?.scrollTo({
                x: layout.x - PEEK,
                animated: false,
              })
            }
          >
            <Text bold {...line}>
              {what}
            </Text>
            <Text {...line}>{where}</Text>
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
    paddingBottom: space.xs,
  },
  tab: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.inner,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  shown: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
