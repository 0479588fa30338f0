import RecordCard from '../../components/admin/RecordCard';
import RecordList from '../../components/admin/RecordList';
import { COMPANY_STATUS_LOOK } from '../../constants/companies';
import registers from '../../constants/registers';

const { companies } = registers;

export default function CompaniesScreen({ navigation }) {
  return (
    <RecordList
      register={companies}
      title="Companies"
      emptyMessage="Add the contractors that work at the plant."
      renderItem={(company) => (
        <RecordCard
          icon={companies.icon}
          title={company.name}
          subtitle={companies.describe(company)}
          pill={company.type === 'external' && COMPANY_STATUS_LOOK[company.status]}
          onPress={() =>
            navigation.navigate(company.type === 'external' && company.active ? 'Company' : companies.form, {
              id: company.id,
            })
          }
        />
      )}
    />
  );
}
