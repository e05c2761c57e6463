import { accountRoutes } from './account/account.routes';
import { auditRoutes } from './audit/audit.routes';
import { booksRoutes } from './books/books.routes';
import { caseRoutes } from './cases/case.routes';
import type { Desk } from './desk.type';
import { disruptionRoutes } from './disruption/disruption.routes';
import { riderRoutes } from './rider/rider.routes';
import { searchRoutes } from './search/search.routes';
import { signInRoutes } from './staff/sign-in.routes';
import type { StaffSessions } from './staff/staff-session.service';
import { refundRoutes } from './ticket/refund.routes';
import { stampRoutes } from './ticket/stamp.routes';

export const deskRoutes = (desk: Desk, sessions: StaffSessions) => [
  ...signInRoutes(desk, sessions),
  ...searchRoutes(desk),
  ...riderRoutes(desk),
  ...accountRoutes(desk),
  ...refundRoutes(desk),
  ...stampRoutes(desk),
  ...disruptionRoutes(desk),
  ...caseRoutes(desk),
  ...booksRoutes(desk),
  ...auditRoutes(desk),
];
