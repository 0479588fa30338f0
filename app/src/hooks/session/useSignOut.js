import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { signOut } from '../../redux/signIn';

export default function useSignOut() {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(signOut()), [dispatch]);
}
