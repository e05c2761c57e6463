import { useTranslation } from 'react-i18next';
import { BoundField } from '../../../shared/components/bound-field.component';
import { Button } from '../../../shared/components/button.component';
import { ErrorNotice } from '../../../shared/components/notice.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import type { MailedCode } from '../hooks/mailed-code.hook';

interface Props extends MailedCode {
  labels: { email: string; emailHint: string; code: string; confirm: string };
}

/** The field for an address, and then the field for the code that was mailed to it. */
export function CodeSteps({ labels, error, email, code }: Props) {
  const { t } = useTranslation();
  return code ? (
    <Column gap="lg" key="code">
      <Text>{t('auth.codeSent', { email: code.sentTo })}</Text>
      <BoundField
        control={code.control}
        name="code"
        label={labels.code}
        hint={t('auth.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={code.submit}
      />
      <ErrorNotice error={error} />
      {!code.needsNew && (
        <Button label={labels.confirm} busy={code.busy} onPress={code.submit} />
      )}
      <Column gap="none">
        <Button
          look={code.needsNew ? 'primary' : 'quiet'}
          label={t('auth.resend')}
          busy={email.busy}
          onPress={code.resend}
        />
        <Button
          look="quiet"
          label={t('auth.changeEmail')}
          onPress={code.changeEmail}
        />
      </Column>
    </Column>
  ) : (
    <Column gap="lg" key="email">
      <BoundField
        control={email.control}
        name="email"
        label={labels.email}
        hint={labels.emailHint}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={email.submit}
      />
      <ErrorNotice error={error} />
      <Button
        label={t('auth.sendCode')}
        busy={email.busy}
        onPress={email.submit}
      />
      {email.enterCode && (
        <Button
          look="quiet"
          label={t('auth.haveCode')}
          onPress={email.enterCode}
        />
      )}
    </Column>
  );
}
