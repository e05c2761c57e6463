import type { Ticket, TicketFace } from '@railticket/contract';
import { isPass } from '@railticket/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectZone } from '../../../core/clock.slice';
import { Button } from '../../../shared/components/button.component';
import { EmptyState, Loaded } from '../../../shared/components/state.component';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useOnline } from '../../../shared/hooks/online.hook';
import { space } from '../../../shared/theme/theme';
import { useTicketStanding } from '../hooks/ticket-standing.hook';
import { useFace } from '../repositories/face.repository';
import { useSyncQuery } from '../repositories/ticket.repository';
import type { Companion } from '../utils/companion.util';
import { isRideable, type VoidState } from '../utils/ticket-state.util';
import { LiveBand } from './face/live-band.component';
import { StaffAlerts } from './face/staff-alerts.component';
import { StampStrip } from './face/stamp-strip.component';
import { TicketPaper, type Printed } from './face/ticket-paper.component';
import { VoidBand } from './face/void-band.component';
import { RefundButton, TicketActions } from './ticket-actions.component';

function Page({ children }: { children: ReactNode }) {
  const paddingBottom = space.lg + useSafeAreaInsets().bottom;
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.page, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

function VoidTicket({
  printed,
  state,
}: {
  printed: Printed;
  state: VoidState;
}) {
  return (
    <TicketPaper
      faded
      printed={printed}
      zone={useSelector(selectZone)}
      today={useToday()}
      band={<VoidBand state={state} validFrom={printed.validFrom} />}
    />
  );
}

function VerifiedTicket({
  face,
  companion,
}: Pick<Props, 'companion'> & { face: TicketFace }) {
  const { state, today, usedAt, refundable } = useTicketStanding({
    ...face,
    status: 'active',
  });
  const usable = state === 'unstamped';
  return (
    <>
      <Page>
        {isRideable(state) ? (
          <TicketPaper
            printed={face}
            zone={face.zone}
            today={today}
            band={
              <>
                <LiveBand face={face} today={today} />
                <StaffAlerts face={face} />
              </>
            }
            stamp={
              !isPass(face.selection) && (
                <StampStrip usedAt={usedAt} zone={face.zone} />
              )
            }
          />
        ) : (
          <VoidTicket printed={face} state={state} />
        )}
        {refundable && !usable && <RefundButton ticketId={face.id} />}
      </Page>
      <TicketActions
        ticketId={face.id}
        usable={usable}
        refundable={refundable}
        companion={companion}
      />
    </>
  );
}

function RefusedTicket() {
  const { t } = useTranslation();
  const { isFetching, refetch } = useSyncQuery();
  return (
    <EmptyState
      icon="close-circle-outline"
      title={t('ticket.display.refused')}
      text={t('ticket.display.refusedHint')}
    >
      <Button
        look="secondary"
        label={t('common.retry')}
        disabled={!useOnline()}
        busy={isFetching}
        onPress={() => refetch()}
      />
    </EmptyState>
  );
}

interface Props {
  /** One of the rider's own. */
  ticket: Ticket;
  companion: Companion | undefined;
}

/** Only a verified face can look valid; what the cache says beside it can only void it. */
export function ShownTicket({ ticket, companion }: Props) {
  const query = useFace(ticket);
  if (ticket.status !== 'active') {
    return (
      <Page>
        <VoidTicket printed={ticket} state={ticket.status} />
      </Page>
    );
  }
  return (
    <Loaded query={query}>
      {face =>
        face ? (
          <VerifiedTicket face={face} companion={companion} />
        ) : (
          <RefusedTicket />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.lg },
});
