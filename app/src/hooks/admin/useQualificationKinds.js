import everyPage from '../../api/everyPage';
import qualifications from '../../api/qualifications';
import useServerQuery from '../server/useServerQuery';

export default function useQualificationKinds() {
  const kinds = useServerQuery('qualification-kinds', () => everyPage(qualifications.kinds));
  return kinds.data?.map(({ name }) => name) ?? [];
}
