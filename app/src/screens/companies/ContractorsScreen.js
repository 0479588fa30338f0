import { hasRole } from '@work-permit/rules';
import RecordCard from '../../components/admin/RecordCard';
import RecordList from '../../components/admin/RecordList';
import AppText from '../../components/AppText';
import { COMPANY_STATUS_LOOK, obstaclesOf, readinessLook } from '../../constants/companies';
import registers from '../../constants/registers';
import useCurrentUser from '../../hooks/session/useCurrentUser';

const CONTRACTORS = { ...registers.companies, noun: 'contractor', nouns: 'contractors', retire: null };

const STANDING_TABS = ['pending', 'suspended'].map((status) => ({
  key: status,
  label: COMPANY_STATUS_LOOK[status].label,
  params: { status },
  empty: { tone: 'success', title: `No contractor is ${status}` },
}));

export default function ContractorsScreen({ navigation }) {
  const user = useCurrentUser();
  return (
    <RecordList
      register={CONTRACTORS}
      title="Contractors"
      params={{ type: 'external' }}
      tabs={STANDING_TABS}
      emptyMessage="An administrator adds the companies that work at the plant."
      newRecord={hasRole(user, 'administrator') && {}}
      renderItem={(company) => (
        <RecordCard
          icon={CONTRACTORS.icon}
          tone={readinessLook(company).tone}
          title={company.name}
          subtitle={company.parentName ? `Works under ${company.parentName}` : company.contactName}
          pill={readinessLook(company)}
          onPress={() => navigation.navigate('Company', { id: company.id })}
        >
          {obstaclesOf(company).map((message) => (
            <AppText key={message} variant="small">
              {message}
            </AppText>
          ))}
        </RecordCard>
      )}
    />
  );
}
