import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../../../config/version';
import { Button } from '../../../../shared/components/button.component';
import {
  ChoiceCard,
  ListCard,
  TappableCard,
} from '../../../../shared/components/card.component';
import { Icon } from '../../../../shared/components/icon.component';
import {
  ListRow,
  SwitchRow,
} from '../../../../shared/components/list-row.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { RailwayPages } from '../../../../shared/components/railway-pages.component';
import { Group, Screen } from '../../../../shared/components/screen.component';
import { Sheet } from '../../../../shared/components/sheet.component';
import { Column, Row } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { SessionNotice } from '../../../auth/components/session-notice.component';
import { Person } from '../../../link/components/person.component';
import { SignOutSheet } from '../../components/sign-out-sheet.component';
import { useSettingsViewModel } from './settings.view-model';

const LANGUAGES = [null, 'ja', 'en'] as const;

export default function SettingsScreen() {
  const { t } = useTranslation();
  const {
    user,
    lapsed,
    support,
    open,
    signOut,
    autoShow,
    notifications,
    language,
  } = useSettingsViewModel();
  return (
    <Screen title={t('common.tabs.Settings')}>
      {lapsed && <SessionNotice {...lapsed} />}
      <TappableCard testID="profile" onPress={() => open('EditProfile')}>
        <Row>
          <Person
            nameKanji={user?.nameKanji ?? ''}
            nameKana={user?.nameKana ?? ''}
            email={user?.email}
          />
          <Icon name="chevron-forward" size={18} ink="muted" />
        </Row>
      </TappableCard>

      <Group title={t('settings.app')}>
        <ListCard>
          <SwitchRow
            icon="id-card-outline"
            label={t('settings.autoShow')}
            hint={t('settings.autoShowHint')}
            value={autoShow.on}
            onChange={autoShow.change}
          />
          <SwitchRow
            icon="notifications-outline"
            label={t('settings.notifications')}
            hint={t('settings.notificationsHint')}
            value={notifications.on}
            onChange={notifications.change}
          />
          <ListRow
            icon="language-outline"
            label={t('settings.language')}
            hint={t(`settings.languages.${language.chosen ?? 'device'}`)}
            onPress={language.ask}
          />
        </ListCard>
        <ErrorNotice error={notifications.error} />
        {notifications.blocked && (
          <Notice tone="warning" text={t('settings.notificationsBlocked')}>
            <Button
              look="secondary"
              label={t('settings.openSystemSettings')}
              onPress={notifications.openSystemSettings}
            />
          </Notice>
        )}
      </Group>

      <Group title={t('settings.account')}>
        <ListCard>
          <ListRow
            icon="card-outline"
            label={t('settings.cards')}
            onPress={() => open('Cards')}
          />
          <ListRow
            icon="people-outline"
            label={t('link.title')}
            onPress={() => open('Links')}
          />
          <ListRow
            icon="phone-portrait-outline"
            label={t('auth.phones.title')}
            onPress={() => open('Phones')}
          />
          <ListRow
            icon="mail-outline"
            label={t('auth.newEmail.title')}
            onPress={() => open('ChangeEmail')}
          />
          <ListRow
            icon="log-out-outline"
            label={t('settings.signOut.action')}
            onPress={signOut.ask}
          />
          <ListRow
            danger
            icon="trash-outline"
            label={t('settings.deletion.action')}
            onPress={() => open('DeleteAccount')}
          />
        </ListCard>
      </Group>

      <RailwayPages support={support} />
      <Text size="label" ink="muted">
        {t('settings.version', { version: APP_VERSION })}
      </Text>

      <Sheet
        open={language.choosing}
        title={t('settings.language')}
        onClose={language.close}
      >
        <Column role="radiogroup" aria-label={t('settings.language')}>
          {LANGUAGES.map(option => (
            <ChoiceCard
              key={option}
              chosen={option === language.chosen}
              onPress={() => language.change(option)}
            >
              <Text>{t(`settings.languages.${option ?? 'device'}`)}</Text>
            </ChoiceCard>
          ))}
        </Column>
      </Sheet>
      <SignOutSheet {...signOut} />
    </Screen>
  );
}
