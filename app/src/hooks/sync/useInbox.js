import { useSelector } from 'react-redux';

export default function useInbox() {
  return useSelector((state) => state.session.inbox);
}
