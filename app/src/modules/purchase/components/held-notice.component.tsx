import type { HeldCover } from '@railticket/contract';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { Advice } from '../hooks/trip-advice.hook';

/** What the rider's own tickets cover of the trip. */
export function HeldNotice({ choice, riderName, onShowHeld }: Advice) {
  const { t, name, section } = useWording();
  const { held, covered, plain, offered } = choice;
  const several = (plain.selections[0]?.travellers ?? 1) > 1;

  // A ticket that does the same on both legs gets one line.
  const twinOf = (cover: HeldCover) =>
    held.find(
      other =>
        other !== cover &&
        other.ticketId === cover.ticketId &&
        other.covers === cover.covers,
    );
  const shown = held.filter(cover => cover.leg === 'out' || !twinOf(cover));

  function lineOf(cover: HeldCover) {
    const line = t(`purchase.held.${cover.covers}`, {
      ticket: name(cover),
      section: cover.stretches
        .map(({ from, to }) => section(from, to, !!twinOf(cover)))
        .join(t('common.nameSeparator')),
    });
    return several
      ? t('purchase.held.forSome', { line, count: cover.travellers })
      : line;
  }

  const extent = covered ? 'whole' : 'part';
  const noSaving = !covered && offered.length === 0;
  return (
    <View testID="held">
      <Notice
        tone="success"
        title={
          riderName
            ? t(`purchase.held.${extent}Rider`, { name: riderName })
            : t(`purchase.held.${extent}`)
        }
        text={[
          ...new Set(shown.map(lineOf)),
          ...(noSaving ? [t('purchase.held.noSaving')] : []),
        ].join('\n')}
      >
        {covered && onShowHeld && (
          <Button
            look="secondary"
            icon="ticket-outline"
            label={t('purchase.held.show')}
            onPress={onShowHeld}
          />
        )}
      </Notice>
    </View>
  );
}
