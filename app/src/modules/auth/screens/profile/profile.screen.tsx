import { useTranslation } from 'react-i18next';
import { BoundField } from '../../../../shared/components/bound-field.component';
import { Button } from '../../../../shared/components/button.component';
import { DiscardSheet } from '../../../../shared/components/discard-sheet.component';
import { ErrorNotice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Text } from '../../../../shared/components/text.component';
import { useProfileViewModel } from './profile.view-model';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { editing, form, leaving, discard } = useProfileViewModel();
  const thenGoTo = (next: 'nameKana' | 'birthDate') =>
    ({
      enterKeyHint: 'next',
      blurOnSubmit: false,
      onSubmitEditing: () => form.setFocus(next),
    }) as const;
  return (
    <Screen title={editing ? undefined : t('auth.profileTitle')}>
      <Text ink="muted">
        {t(editing ? 'auth.editProfileIntro' : 'auth.profileIntro')}
      </Text>
      <BoundField
        control={form.control}
        name="nameKanji"
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        {...thenGoTo('nameKana')}
      />
      <BoundField
        control={form.control}
        name="nameKana"
        label={t('auth.reading')}
        hint={t(
          form.readingOptional ? 'auth.readingOptional' : 'auth.readingHint',
        )}
        {...thenGoTo('birthDate')}
      />
      <BoundField
        control={form.control}
        name="birthDate"
        label={t('auth.birthDate')}
        hint={t('auth.birthDateHint')}
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.error} />
      <Button
        label={t(editing ? 'common.save' : 'auth.start')}
        busy={form.busy}
        onPress={form.submit}
      />
      {!editing && (
        <Button
          look="quiet"
          label={t('auth.changeEmail')}
          busy={leaving.busy}
          onPress={leaving.start}
        />
      )}
      <DiscardSheet {...discard} />
    </Screen>
  );
}
