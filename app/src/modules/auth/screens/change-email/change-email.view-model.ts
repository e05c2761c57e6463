import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { selectUser } from '../../../../core/session.slice';
import { useAppSelector } from '../../../../core/store.hook';
import { showToast } from '../../../../shared/components/toast.component';
import { useMailedCode } from '../../hooks/mailed-code.hook';
import {
  confirmEmail,
  mailEmailCode,
} from '../../repositories/account.repository';

export function useChangeEmailViewModel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownEmail = useAppSelector(selectUser)?.email;
  return {
    ownEmail,
    steps: useMailedCode({
      purpose: 'newEmail',
      ownEmail,
      mail: mailEmailCode,
      redeem: confirmEmail,
      onDone() {
        showToast(t('auth.newEmail.done'));
        navigation.goBack();
      },
    }),
  };
}
