import { zodResolver } from '@hookform/resolvers/zod';
import { needsReading } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../../core/session.slice';
import { showToast } from '../../../../shared/components/toast.component';
import {
  changeAccount,
  leaveAccount,
} from '../../repositories/account.repository';
import { profileForm } from '../../utils/profile-form.schema';

export function useProfileViewModel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const [editing] = useState(Boolean(user?.birthDate));
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(profileForm),
    defaultValues: {
      nameKanji: user?.nameKanji ?? '',
      nameKana: user?.nameKana ?? '',
      // As the hint says, and as a number pad can type it.
      birthDate: user?.birthDate?.replaceAll('-', '') ?? '',
    },
  });
  const name = useWatch({ control, name: 'nameKanji' });
  const save = useMutation({ mutationFn: changeAccount });
  const leave = useMutation({ mutationFn: leaveAccount });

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
      unsaved: editing && formState.isDirty && !save.isSuccess,
      busy: save.isPending,
      error: save.error ?? leave.error,
      submit: () => handleSubmit(values => save.mutate(values))(),
    },
    leaving: { busy: leave.isPending, start: () => leave.mutate() },
  };
}
