export interface DisruptionRow {
  id: string;
  /** JSON of the lines, as they were named when it was posted. */
  lines: string;
  firstDate: string;
  lastDate: string;
  notice: string;
  noticeEn: string;
  refundUntil: string;
  postedAt: number;
  postedBy: string;
  withdrawnAt: number | null;
}

export interface AuditRow {
  id: string;
  at: number;
  /** The clerk's email. */
  clerk: string;
  action: string;
  /** The rider concerned, and the payer of a ticket that was bought for them. */
  userId: string | null;
  payerUserId: string | null;
  /** What it was done to: a ticket's number, a period, lines. Never personal. */
  subject: string | null;
  yen: number | null;
  /** Both may be personal, so both go when the account is deleted. */
  reason: string | null;
  detail: string | null;
}

export interface DeskTables {
  disruptions: DisruptionRow;
  staff: { email: string; addedAt: number };
  staffSessions: { tokenHash: string; email: string; expiresAt: number };
  auditTrail: AuditRow;
}
