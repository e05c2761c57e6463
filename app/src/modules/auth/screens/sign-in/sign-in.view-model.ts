import { useNavigation } from '@react-navigation/native';
import { selectRevocation, selectUser } from '../../../../core/session.slice';
import { useAppSelector } from '../../../../core/store.hook';
import { useMailedCode } from '../../hooks/mailed-code.hook';
import { mailSignInCode, signIn } from '../../repositories/sign-in.repository';

export function useSignInViewModel() {
  const navigation = useNavigation();
  const formerUser = useAppSelector(selectUser);
  return {
    returning: formerUser !== null,
    revocation: useAppSelector(selectRevocation),
    steps: useMailedCode({
      purpose: 'signIn',
      firstEmail: formerUser?.email,
      mail: mailSignInCode,
      redeem: signIn,
      onDone() {
        if (navigation.canGoBack()) {
          navigation.goBack();
        }
      },
    }),
  };
}
