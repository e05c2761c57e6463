import type { TicketFace } from '@railticket/contract';
import {
  asksForStudentId,
  colourOn,
  isLongUnconfirmed,
} from '@railticket/rules';
import type { Clock } from '../../../../core/clock.service';
import { Icon } from '../../../../shared/components/icon.component';
import { Row } from '../../../../shared/components/stack.component';
import { useTicking } from '../../../../shared/hooks/ticking.hook';
import { space } from '../../../../shared/theme/theme';
import { themedStyles } from '../../../../shared/theme/theme.hook';
import type { Wording } from '../../../../shared/utils/wording.util';
import { localMoment } from '../../utils/ticket-format.util';
import { FaceText } from './face-text.component';

function Alert({ say }: { say: (wording: Wording) => string }) {
  return (
    <Row style={useStyles().alert}>
      <Icon name="warning" ink="onAccent" />
      <FaceText size="heading" inline ink="onAccent" say={say} />
    </Row>
  );
}

/** Reasons for staff to look twice at a ticket that still shows. */
export function StaffAlerts({
  face,
  today,
  clock,
}: {
  face: TicketFace;
  today: string;
  clock: Clock;
}) {
  const clockVerified = useTicking(() => clock().verified);
  const unconfirmed = useTicking(() =>
    isLongUnconfirmed(face.confirmedAt, clock().nowMs),
  );
  const { day } = localMoment(face.confirmedAt, face.zone);
  const { birthDate } = face.holder;
  return (
    <>
      {!clockVerified && (
        <Alert say={({ t }) => t('ticket.face.clockUnverified')} />
      )}
      {(unconfirmed || colourOn(face, today) === undefined) && (
        <Alert
          say={({ t, date }) =>
            t('ticket.face.lastConfirmed', { date: date(day) })
          }
        />
      )}
      {birthDate && asksForStudentId(face.selection, birthDate, today) && (
        <Alert say={({ t }) => t('ticket.face.studentId')} />
      )}
    </>
  );
}

const useStyles = themedStyles(colours => ({
  alert: {
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: colours.warning,
  },
}));
