import {
  failure,
  getMe,
  listTickets,
  refundTicket,
  releaseDisplay,
  signOut,
  stampTicket,
  ticketFace,
  type TicketFace,
} from '@railticket/contract';
import { newDevice, type Client, type Rider } from '../support/client';

export const refusalIn = ({ body }: { body: unknown }) =>
  failure.safeParse(body).data?.error;

/** What the app keeps and sends, without its screens. */
export function createPhone(server: Client, email: string) {
  const device = newDevice();
  let stamps: { ticketId: string; usedAt: string }[] = [];

  async function sendStamps(rider: Rider) {
    for (const { ticketId, usedAt } of stamps.splice(0)) {
      const params = { id: ticketId };
      await rider.attempt(stampTicket, { params, body: { usedAt } });
    }
  }

  async function handIn(rider: Rider) {
    phone.faces = [];
    await rider.call(releaseDisplay, { body: { stamps } });
    stamps = [];
  }

  const phone = {
    rider: undefined as Rider | undefined,
    inTunnel: false,
    faces: [] as TicketFace[],

    async signIn() {
      phone.rider = await server.signIn(email, device);
    },

    stamp(face: TicketFace, usedAt: string) {
      face.usedAt = usedAt;
      stamps.push({ ticketId: face.id, usedAt });
    },

    async sync(rider: Rider) {
      const me = await rider.attempt(getMe);
      if (refusalIn(me)) {
        phone.rider = undefined;
        return handIn(rider);
      }
      if (!getMe.reply.parse(me.body).phone.displays) {
        return handIn(rider);
      }
      await sendStamps(rider);
      const query = { view: 'active' as const };
      const { tickets } = await rider.call(listTickets, { query });
      phone.faces = tickets.map(({ signed }) =>
        ticketFace.parse(JSON.parse(signed!.payload)),
      );
    },

    /** Answers with the refusal's code, if any. It does not look first at where the tickets are. */
    async refund(rider: Rider, id: string) {
      if (stamps.length > 0) {
        await phone.sync(rider);
      }
      const reply = await rider.attempt(refundTicket, { params: { id } });
      return refusalIn(reply)?.code;
    },

    /** In a tunnel the server is not told, and a waiting stamp holds the sign-out up. */
    async signOut(rider: Rider) {
      if (!phone.inTunnel) {
        await phone.sync(rider);
        await rider.attempt(signOut);
      }
      if (stamps.length === 0) {
        phone.rider = undefined;
        phone.faces = [];
      }
    },
  };
  return phone;
}
export type Phone = ReturnType<typeof createPhone>;
