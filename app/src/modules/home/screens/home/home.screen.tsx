import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../shared/components/badge.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { SessionNotice } from '../../../auth/components/session-notice.component';
import { RenewalCards } from '../../../pass/components/renewal-cards.component';
import { PendingPurchaseNotice } from '../../../payment/components/pending-purchase-notice.component';
import { BuyAgain } from '../../../purchase/components/buy-again.component';
import { MyStationCard } from '../../../station/components/my-station-card.component';
import { HomeTickets } from '../../../ticket/components/home-tickets.component';
import { BuyButtons } from '../../components/buy-buttons.component';
import { useHomeViewModel } from './home.view-model';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { online, railway, refresh } = useHomeViewModel();
  return (
    <Screen
      title={t('common.tabs.Home')}
      besideTitle={
        !online && (
          <Badge
            tone="warning"
            icon="cloud-offline"
            label={t('common.offline')}
          />
        )
      }
      onRefresh={refresh}
    >
      <SessionNotice />
      <PendingPurchaseNotice />
      <HomeTickets />
      <RenewalCards />
      {!online && (
        <Notice
          tone="muted"
          icon="cloud-offline-outline"
          text={t('home.buyOffline')}
        />
      )}
      <BuyButtons disabled={!online} />
      <BuyAgain />
      <MyStationCard />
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
