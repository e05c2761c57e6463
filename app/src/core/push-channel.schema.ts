import * as z from 'zod';

/** The screen that a tap opens, and the ticket that it is about. */
export const pushTarget = z.object({
  screen: z.enum(['Renewal', 'TicketDisplay', 'TicketDetail']),
  ticketId: z.string(),
});

export interface PushMessage {
  /** A later message with the same id takes its place. */
  id: string;
  title: string;
  body: string;
  /** What Android's settings call the app's notifications, in the rider's language. */
  channelName: string;
  opens?: z.infer<typeof pushTarget>;
}

/** `tapped`: the rider chose it. `arrived`: the system cannot show it, so the app should. */
export type PushListener = (
  message: Omit<PushMessage, 'channelName'>,
  event: 'tapped' | 'arrived',
) => void;

/** Nothing is shown or scheduled while the rider has notifications off. */
export interface PushChannel {
  /** Asks for the system's permission where it has not been settled; answers whether it is given. */
  register(): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  /** Also hears of the tap that started the app. Gives back a function that stops it. */
  onMessage(listener: PushListener): () => void;
  /** Drops every message, shown or scheduled. */
  unregister(): Promise<void>;
  show(message: PushMessage): Promise<void>;
  /** `atMs` is on the app's clock. A time that has passed is left out. */
  schedule(message: PushMessage, atMs: number): Promise<void>;
  /** Drops the shown and scheduled messages whose id matches. */
  cancel(matches: (id: string) => boolean): Promise<void>;
}
