import { passwordChangeSchema } from '@work-permit/rules';
import { useDispatch } from 'react-redux';
import me from '../../api/me';
import { toastSuccess } from '../../helpers/toast';
import { passwordSet } from '../../redux/sessionSlice';
import useForm from '../ui/useForm';

export default function usePasswordForm() {
  const dispatch = useDispatch();
  const form = useForm(passwordChangeSchema, { currentPassword: '', password: '' });
  const saveThen = (onSaved) =>
    form.submit(async (passwords) => {
      await me.setPassword(passwords);
      toastSuccess('Password saved');
      dispatch(passwordSet());
      onSaved?.();
    });
  return { ...form, saveThen };
}
