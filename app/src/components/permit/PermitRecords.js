import { useNavigation } from '@react-navigation/native';
import { hasRole, REGISTRAR_ROLES } from '@work-permit/rules';
import permits from '../../api/permits';
import { DRAFTER_ROLES } from '../../constants/permitActions';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import DownloadRow from '../files/DownloadRow';
import MenuGroup from '../MenuGroup';
import MenuRow from '../MenuRow';

export default function PermitRecords({ permit: { id, number } }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <MenuGroup title="Print and copy">
      <DownloadRow
        icon="print"
        label="Print"
        description="An A4 sheet to post at the job"
        fileName={number}
        formats={['pdf']}
        fetchBytes={() => permits.printed(id)}
      />
      {hasRole(user, ...REGISTRAR_ROLES) && (
        <DownloadRow
          icon="shield-checkmark"
          label="Evidence file"
          description="The whole record, for an inspector"
          fileName={`${number}-evidence`}
          formats={['json']}
          fetchBytes={() => permits.evidence(id)}
        />
      )}
      {hasRole(user, ...DRAFTER_ROLES) && (
        <MenuRow
          icon="duplicate"
          label="Copy as new permit"
          description="The same place, work, hazards and crew"
          onPress={() => navigation.push('PermitEditor', { copyOf: id })}
        />
      )}
    </MenuGroup>
  );
}
