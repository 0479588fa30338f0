import { inWords } from '@work-permit/rules';
import { obstaclesOf, readinessLook } from '../../constants/companies';
import registers from '../../constants/registers';
import { joinParts } from '../../helpers/text';
import { formatDate } from '../../helpers/time';
import useRecords from '../../hooks/admin/useRecords';
import AppText from '../AppText';
import Callout from '../Callout';
import Card from '../Card';
import IconRow from '../IconRow';
import StatusPill from '../StatusPill';

function useClearance(register, ids) {
  const records = useRecords(register, ids);
  return ids.length === 0 ? `All ${register.nouns}` : inWords(records.map(({ name }) => name));
}

export default function StandingCard({ company, children }) {
  const { contractUntil, contactName, contactPhone, contactEmail, sponsor, parentName } = company;
  const look = readinessLook(company);
  const types = useClearance(registers.permitTypes, company.permitTypeIds);
  const areas = useClearance(registers.areas, company.areaIds);
  const facts = [
    { icon: 'calendar', label: 'Contract ends', text: contractUntil && formatDate(contractUntil) },
    { icon: 'shield-checkmark', label: 'Cleared for', text: joinParts(types, areas) },
    {
      icon: 'call',
      label: 'Contact',
      text: [contactName, contactPhone, contactEmail].filter(Boolean).join('\n'),
    },
    { icon: 'person', label: 'Sponsor at the plant', text: joinParts(sponsor?.name, sponsor?.phone) },
  ].filter(({ text }) => text);

  return (
    <Card
      title={company.name}
      subtitle={parentName && `Works under ${parentName}`}
      right={<StatusPill {...look} />}
    >
      {!company.ready && (
        <Callout tone={look.tone} title="Cannot work today">
          {obstaclesOf(company).join('\n')}
        </Callout>
      )}
      {facts.map(({ text, ...row }) => (
        <IconRow key={row.label} {...row}>
          <AppText selectable>{text}</AppText>
        </IconRow>
      ))}
      {children}
    </Card>
  );
}
