import { useTranslation } from 'react-i18next';
import { BoundField } from '../../../../shared/components/bound-field.component';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { Group, Screen } from '../../../../shared/components/screen.component';
import {
  ConfirmSheet,
  Sheet,
} from '../../../../shared/components/sheet.component';
import { Row } from '../../../../shared/components/stack.component';
import { Loaded } from '../../../../shared/components/state.component';
import { Text } from '../../../../shared/components/text.component';
import { InviteCard } from '../../components/invite-card.component';
import { Person } from '../../components/person.component';
import { useLinksViewModel } from './links.view-model';

export default function LinksScreen() {
  const { t } = useTranslation();
  const { query, online, refresh, linked, invites, unlinking, entry, request } =
    useLinksViewModel();
  const nameOf = (person?: { nameKanji: string }) => ({
    name: person?.nameKanji || t('link.unnamed'),
  });

  const content = (
    <>
      {!online && <Notice tone="warning" text={t('errors.offline')} />}
      <Group title={t('link.linked')}>
        {linked.length === 0 && (
          <Notice tone="muted" icon="people-outline" text={t('link.none')} />
        )}
        {linked.map(link => (
          <Card key={link.id}>
            <Row wrap>
              <Person {...link.other} />
              <Button
                look="quietDanger"
                label={t('link.unlink')}
                aria-label={t('link.unlinkPerson', nameOf(link.other))}
                onPress={() => unlinking.ask(link)}
              />
            </Row>
          </Card>
        ))}
      </Group>

      <Group title={t('link.inviteTitle')}>
        {invites.open.map(invite => (
          <InviteCard
            key={invite.id}
            {...invite}
            onWithdraw={() => invites.withdraw(invite.id)}
          />
        ))}
        <ErrorNotice error={invites.error} />
        <Button
          look={invites.open.length > 0 ? 'secondary' : 'primary'}
          label={t(
            invites.open.length > 0 ? 'link.inviteAnother' : 'link.invite',
          )}
          disabled={!online}
          busy={invites.busy}
          onPress={invites.create}
        />
      </Group>

      <Group title={t('link.enterTitle')}>
        <BoundField
          control={entry.control}
          name="code"
          label={t('link.code')}
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="go"
          onSubmitEditing={entry.submit}
        />
        <ErrorNotice error={entry.error} />
        <Button
          look="secondary"
          label={t('link.lookUp')}
          disabled={!online}
          busy={entry.busy}
          onPress={entry.submit}
        />
      </Group>
    </>
  );

  return (
    <Screen onRefresh={refresh}>
      <Text ink="muted">{t('link.intro')}</Text>
      <Loaded query={query}>{() => content}</Loaded>

      {request && (
        <Sheet open title={t('link.requestTitle')} onClose={request.close}>
          <Card>
            <Person {...request.inviter} />
          </Card>
          <Text>{t('link.requestText')}</Text>
          <ErrorNotice error={request.error} />
          <Button
            label={t('link.accept')}
            busy={request.answering === true}
            disabled={request.answering === false}
            onPress={() => request.answer(true)}
          />
          <Button
            look="quietDanger"
            label={t('link.decline')}
            busy={request.answering === false}
            disabled={request.answering === true}
            onPress={() => request.answer(false)}
          />
        </Sheet>
      )}
      <ConfirmSheet
        open={unlinking.link !== undefined}
        danger
        title={t('link.unlinkTitle')}
        text={t('link.unlinkText', nameOf(unlinking.link?.other))}
        confirmLabel={t('link.unlink')}
        busy={unlinking.busy}
        error={unlinking.error}
        onConfirm={unlinking.confirm}
        onClose={unlinking.cancel}
      />
    </Screen>
  );
}
