import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { ConfirmSheet } from '../../../../shared/components/sheet.component';
import { Loaded } from '../../../../shared/components/state.component';
import { Text } from '../../../../shared/components/text.component';
import { DisplayElsewhere } from '../../components/display-elsewhere.component';
import { PhoneCard } from '../../components/phone-card.component';
import { phoneName } from '../../utils/phone-name.util';
import { usePhonesViewModel } from './phones.view-model';

export default function PhonesScreen() {
  const { t } = useTranslation();
  const { query, zone, online, elsewhere, signingOut } = usePhonesViewModel();
  const leaving = signingOut.phone;
  return (
    <Screen onRefresh={query.refetch}>
      <Text ink="muted">{t('auth.phones.intro')}</Text>
      <Loaded query={query}>
        {phones =>
          phones.map(phone => (
            <PhoneCard
              key={phone.id}
              phone={phone}
              zone={zone}
              canSignOut={online}
              onSignOut={() => signingOut.ask(phone.id)}
            />
          ))
        }
      </Loaded>
      {elsewhere && <DisplayElsewhere {...elsewhere} />}
      {leaving && (
        <ConfirmSheet
          open
          danger
          title={t('auth.phones.confirmTitle')}
          text={t('auth.phones.confirmText', {
            name: phoneName(leaving.name, t),
          })}
          confirmLabel={t('auth.phones.confirm')}
          busy={signingOut.busy}
          error={signingOut.error}
          onConfirm={signingOut.confirm}
          onClose={signingOut.cancel}
        >
          {leaving.displays && <Notice text={t('auth.phones.hadTickets')} />}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
