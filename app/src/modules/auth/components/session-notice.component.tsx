import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { selectSessionExpired } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';
import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';

export function SessionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useAppSelector(selectSessionExpired) ? (
    <Notice tone="warning" text={t('auth.expired')}>
      <Button
        label={t('auth.signInAgain')}
        onPress={() => navigation.navigate('SignInAgain')}
      />
    </Notice>
  ) : null;
}
