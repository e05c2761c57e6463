import type { TicketFace, ZoneOffsets } from '@railticket/contract';
import { isPass } from '@railticket/rules';
import type { Clock } from '../../../core/clock.service';
import {
  isRideable,
  type TicketState,
  type VoidState,
} from '../utils/ticket-state.util';
import { LiveBand } from './face/live-band.component';
import { StaffAlerts } from './face/staff-alerts.component';
import { StampStrip } from './face/stamp-strip.component';
import { TicketPaper, type Printed } from './face/ticket-paper.component';
import { UpcomingBand, VoidBand } from './face/void-band.component';

type Facts =
  /** Only a verified face can look valid. */
  | { state: TicketState; face: TicketFace }
  | { state: VoidState; face: Printed };

export type ShownTicketProps = Facts & {
  zone: ZoneOffsets;
  today: string;
  paired: boolean;
  clock: Clock;
  /** The band rests while nobody can see it. */
  inView: boolean;
};

export function ShownTicket({
  zone,
  today,
  paired,
  clock,
  inView,
  ...facts
}: ShownTicketProps) {
  const { state } = facts;
  const paper = { printed: facts.face, zone, today, paired };
  if (state === 'upcoming') {
    const band = <UpcomingBand validFrom={facts.face.validFrom} />;
    return <TicketPaper {...paper} band={band} />;
  }
  if (!isRideable(state)) {
    return <TicketPaper {...paper} faded band={<VoidBand state={state} />} />;
  }
  const face = facts.face as TicketFace;
  return (
    <TicketPaper
      {...paper}
      band={
        <>
          <LiveBand face={face} today={today} clock={clock} moving={inView} />
          <StaffAlerts face={face} today={today} clock={clock} />
        </>
      }
      stamp={
        !isPass(face.selection) && (
          <StampStrip
            usedAt={face.usedAt}
            zone={zone}
            clock={clock}
            oneRide={face.item.section !== null}
          />
        )
      }
    />
  );
}
