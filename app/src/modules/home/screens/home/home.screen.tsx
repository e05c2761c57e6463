import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { UpdateNotice } from '../../../../shared/components/update-notice.component';
import { DisplayElsewhere } from '../../../auth/components/display-elsewhere.component';
import { SessionNotice } from '../../../auth/components/session-notice.component';
import { DisruptionNotices } from '../../../disruption/components/disruption-notices.component';
import { PassCards } from '../../../pass/components/pass-cards.component';
import { usePassCardsViewModel } from '../../../pass/components/pass-cards.view-model';
import { PendingPurchaseNotice } from '../../../payment/components/pending-purchase-notice.component';
import { BuyAgain } from '../../../purchase/components/buy-again.component';
import { useBuyAgainViewModel } from '../../../purchase/components/buy-again.view-model';
import { MyStationCard } from '../../../station/components/my-station-card.component';
import { useMyStationCardViewModel } from '../../../station/components/my-station-card.view-model';
import { OfflineBadge } from '../../../ticket/components/offline-badge.component';
import { RefusalNotices } from '../../../ticket/components/refusal-notices.component';
import {
  BuyTicketBar,
  OtherBuyButtons,
} from '../../components/buy-buttons.component';
import { HomeTickets } from '../../components/home-tickets.component';
import { useHomeViewModel } from './home.view-model';

// Each has a view-model of its own, so that its polls and taps do not redraw all of Home.
const Passes = () => <PassCards cards={usePassCardsViewModel()} />;
const RecentTrips = () => <BuyAgain {...useBuyAgainViewModel()} />;
const Stations = () => <MyStationCard {...useMyStationCardViewModel()} />;

export default function HomeScreen() {
  const { t } = useTranslation();
  const { online, legs, notices, buy, railway, refresh } = useHomeViewModel();
  return (
    <Screen
      title={t('common.tabs.Home')}
      besideTitle={!online && <OfflineBadge />}
      footer={
        <BuyTicketBar
          online={online}
          sellsExpress={buy.sellsExpress}
          buy={buy.ticket}
        />
      }
      onRefresh={refresh}
    >
      {notices.lapsed && <SessionNotice {...notices.lapsed} />}
      <UpdateNotice need={notices.updateNeed} />
      {notices.elsewhere && <DisplayElsewhere {...notices.elsewhere} />}
      <PendingPurchaseNotice left={notices.leftPurchase} />
      <RefusalNotices {...notices.refused} />
      {legs.unverified && (
        <Notice tone="danger" text={t('ticket.home.unverified')} />
      )}
      <DisruptionNotices disruptions={notices.disruptions} />
      {legs.forToday && <HomeTickets {...legs} />}
      <Passes />
      {!legs.forToday && <HomeTickets {...legs} />}
      <OtherBuyButtons
        online={online}
        pass={buy.pass}
        discount={buy.discount}
      />
      <RecentTrips />
      <Stations />
      {railway && (
        <Column gap="none">
          <Text size="caption" ink="muted" bold centred>
            {railway.name}
          </Text>
          {railway.sample && (
            <Text size="caption" ink="muted" centred>
              {t('common.samplePrices')}
            </Text>
          )}
        </Column>
      )}
    </Screen>
  );
}
