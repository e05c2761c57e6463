import { zodResolver } from '@hookform/resolvers/zod';
import { needsReading, type Profile } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { selectUser } from '../../../../core/session.slice';
import { useAppSelector } from '../../../../core/store.hook';
import { showToast } from '../../../../shared/components/toast.component';
import { useDiscardGuard } from '../../../../shared/hooks/discard-guard.hook';
import {
  changeProfile,
  refreshAccount,
} from '../../repositories/account.repository';
import { leaveAccount } from '../../repositories/sign-in.repository';
import { profileForm } from '../../utils/profile-form.schema';

export function useProfileViewModel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const [editing] = useState(Boolean(user?.birthDate));
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(profileForm),
    // A field that the rider has not touched follows a change made on another phone.
    resetOptions: { keepDirtyValues: true },
    values: {
      nameKanji: user?.nameKanji ?? '',
      nameKana: user?.nameKana ?? '',
      // As the hint says, and as a number pad can type it.
      birthDate: user?.birthDate?.replaceAll('-', '') ?? '',
    },
  });
  const name = useWatch({ control, name: 'nameKanji' });
  const save = useMutation({ mutationFn: changeProfile });
  const leave = useMutation({ mutationFn: leaveAccount });

  const { isDirty, dirtyFields } = formState;
  const changedOf = (profile: Profile) =>
    Object.fromEntries(
      Object.entries(profile).filter(([field]) => field in dirtyFields),
    );

  useEffect(() => {
    if (editing) {
      refreshAccount();
    }
  }, [editing]);
  useEffect(() => {
    if (editing && save.isSuccess) {
      showToast(t('auth.profileSaved'));
      navigation.goBack();
    }
  }, [editing, save.isSuccess, navigation, t]);

  return {
    editing,
    form: {
      control,
      setFocus,
      readingOptional: name.trim() !== '' && !needsReading(name),
      busy: save.isPending,
      error: save.error ?? leave.error,
      submit: () => handleSubmit(values => save.mutate(changedOf(values)))(),
    },
    discard: useDiscardGuard(editing && isDirty && !save.isSuccess),
    leaving: { busy: leave.isPending, start: () => leave.mutate() },
  };
}
