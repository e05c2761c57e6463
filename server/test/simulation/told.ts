/** What the server told riders and staff about one order, all of which must stay true. */
export interface Told {
  id: string;
  tickets: ToldOfTicket[];
  number?: string;
  paid?: true;
  declined?: true;
  cancelled?: true;
  /** Someone returned money at the provider, behind the server's back. */
  returnedByHand?: true;
}

export interface ToldOfTicket {
  id: string;
  /** A rider, a clerk or a change of pass asked to end it. */
  askedToEnd?: true;
  returnedYen?: number;
  /** By key. */
  staffYen: Map<string, number>;
  stamped?: true;
}

export const simulatedId = (index: number) =>
  `00000000-0000-4000-8000-${`${index}`.padStart(12, '0')}`;
