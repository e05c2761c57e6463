import type { Ticket, TicketFace, ZoneOffsets } from '@railticket/contract';
import { isPass } from '@railticket/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../shared/components/card.component';
import { Column, Row } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { space } from '../../../../shared/theme/theme';
import { useColours } from '../../../../shared/theme/theme.hook';
import { formatYen } from '../../../../shared/utils/format.util';
import type { Wording } from '../../../../shared/utils/wording.util';
import {
  formatTicketNumber,
  localMoment,
} from '../../utils/ticket-format.util';
import { Perforation } from '../perforation.component';
import { DemoLabel } from './demo-label.component';
import { FaceHolder, type Holder } from './face-holder.component';
import { FaceSection } from './face-section.component';
import { FACE_MAX_SCALE, FaceText, japanese } from './face-text.component';
import { GroundCross, GroundPattern } from './ground-pattern.component';
import { PassMarks, PassPeriod } from './pass-terms.component';

/** What both a verified face and an ended ticket can say. */
export type Printed = Pick<
  Ticket,
  | 'number'
  | 'selection'
  | 'item'
  | 'validFrom'
  | 'validTo'
  | 'priceYen'
  | 'demo'
  | 'createdAt'
> &
  Pick<TicketFace, 'issuer'> & { holder: Holder | null };

interface Props {
  printed: Printed;
  zone: ZoneOffsets;
  today: string;
  band: ReactNode;
  stamp?: ReactNode;
  /** The rider holds the fare or the express that this ticket lacks. */
  paired?: boolean;
  /** Not valid: the paper is grey and crossed out. */
  faded?: boolean;
}

const PAPER_TONES = {
  oneway: 'accent',
  express: 'accent',
  discount: 'warning',
  commuter: 'success',
  commuterPlus: 'success',
} as const;

const coverage = ({ item }: Printed, paired = false) => {
  if (!item.coversFare) {
    return paired ? 'besideFare' : 'expressOnly';
  }
  if (item.coversExpress) {
    return 'withExpress';
  }
  return paired ? 'besideExpress' : 'withoutExpress';
};

const validity = ({ validFrom, validTo }: Printed, wording: Wording) =>
  validFrom === validTo
    ? wording.t('ticket.face.validOn', { date: wording.date(validFrom) })
    : wording.t('ticket.face.validBetween', {
        period: wording.period(validFrom, validTo),
      });

function Stub({ printed, zone }: Pick<Props, 'printed' | 'zone'>) {
  const { day } = localMoment(printed.createdAt, zone);
  return (
    <Row wrap spread style={styles.stub}>
      <Column gap="none">
        <Text size="label" bold maxScale={FACE_MAX_SCALE}>
          No. {formatTicketNumber(printed.number)}
        </Text>
        <Text size="caption" maxScale={FACE_MAX_SCALE}>
          {japanese.t('ticket.face.issued', {
            date: japanese.date(day, 'full'),
          })}
        </Text>
      </Column>
      <Text size="heading" maxScale={FACE_MAX_SCALE}>
        {formatYen(printed.priceYen)}
      </Text>
    </Row>
  );
}

/** The ticket as staff read it: band, printed paper, perforation and stub. */
export function TicketPaper({
  printed,
  zone,
  today,
  band,
  stamp,
  paired,
  faded,
}: Props) {
  const colours = useColours();
  const { item, selection, holder, issuer } = printed;
  const { daysOfUse = 'all' } = item;
  const tone = PAPER_TONES[selection.kind];
  const backgroundColor = colours[faded ? 'sunken' : (`${tone}Soft` as const)];
  return (
    <Card testID="ticket-face" style={styles.ticket}>
      {band}
      {printed.demo && <DemoLabel />}
      <View style={[styles.paper, { backgroundColor }]}>
        {faded ? (
          <GroundCross colour={colours.muted} />
        ) : (
          <GroundPattern colour={colours[tone]} />
        )}
        {stamp}
        <Column gap="none">
          {issuer && (
            <FaceText
              size="caption"
              bold
              centred
              inline
              say={({ name }) => name(issuer)}
            />
          )}
          <FaceText
            size={isPass(selection) ? 'body' : 'heading'}
            bold
            centred
            inline
            role="heading"
            style={styles.title}
            say={({ name }) => name(item)}
          />
        </Column>
        {isPass(selection) && <PassMarks {...selection} />}
        <FaceSection item={item} />
        {isPass(selection) ? (
          <PassPeriod {...printed} />
        ) : (
          <>
            <FaceText
              bold
              centred
              inline
              say={words => validity(printed, words)}
            />
            <FaceText
              size="heading"
              centred
              inline
              say={({ party }) => party(selection)}
            />
          </>
        )}
        {daysOfUse !== 'all' && (
          <FaceText
            bold
            centred
            inline
            say={({ t }) => t(`discount.conditions.${daysOfUse}`)}
          />
        )}
        {item.personal && holder && (
          <FaceHolder holder={holder} today={today} />
        )}
        <FaceText
          size="label"
          centred
          inline
          bold={item.coversExpress}
          say={({ t }) => t(`ticket.face.${coverage(printed, paired)}`)}
        />
      </View>
      <Perforation />
      <Stub printed={printed} zone={zone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { padding: 0, gap: 0, overflow: 'hidden' },
  paper: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    gap: space.sm,
  },
  title: { letterSpacing: 2 },
  stub: { paddingVertical: space.sm, paddingHorizontal: space.lg },
});
