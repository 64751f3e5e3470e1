import { useTranslation } from 'react-i18next';

import RecordLoadScreen from '../../../components/RecordLoadScreen';
import Screen from '../../../components/Screen';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { deleteCompany } from '../../../store/contacts/contactThunks';
import CompanySummary from '../components/CompanySummary';
import RecordHeader from '../components/RecordHeader';
import Timeline from '../components/Timeline';

export default function CompanyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { companyId } = route.params;
  const query = useLiveDocument('companies', companyId);
  const company = query.document;

  if (!company) {
    return <RecordLoadScreen query={query} />;
  }
  return (
    <Screen>
      <RecordHeader
        name={company.name}
        deleteLabel={t('companies.delete')}
        deleteMessage={t('companies.deleteMessage')}
        createDeletion={() => deleteCompany(companyId)}
        onEdit={() => navigation.navigate('CompanyForm', { companyId })}
      />
      <Timeline key={companyId} companyId={companyId} header={<CompanySummary company={company} />} />
    </Screen>
  );
}
