import type { TicketFace, ZoneOffsets } from '@railticket/contract';
import { isPass } from '@railticket/rules';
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

export type ShownTicketProps = Facts & { zone: ZoneOffsets; today: string };

export function ShownTicket({ zone, today, ...facts }: ShownTicketProps) {
  const { state } = facts;
  const paper = { printed: facts.face, zone, today };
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
          <LiveBand face={face} today={today} />
          <StaffAlerts face={face} today={today} />
        </>
      }
      stamp={
        !isPass(face.selection) && (
          <StampStrip
            usedAt={face.usedAt}
            zone={zone}
            oneRide={face.item.section !== null}
          />
        )
      }
    />
  );
}
