import everyPage from '../../api/everyPage';
import registers from '../../constants/registers';
import useServerQuery from '../../hooks/server/useServerQuery';
import DocumentCard from '../documents/DocumentCard';
import CountedSection from './CountedSection';

const SECTIONS = { returned: 'Sent back', pending: 'Waiting for the plant' };

async function loadSubmissions(companyId) {
  const filter = { companyId, status: Object.keys(SECTIONS).join() };
  const lists = await Promise.all(
    [registers.papers, registers.qualifications].map(async ({ api, nouns }) => {
      const documents = await everyPage((page) => api.list({ ...page, ...filter }));
      return documents.map((document) => ({ ...document, table: nouns }));
    }),
  );
  return lists.flat();
}

/** What a company has submitted that does not count yet. */
export default function Submissions({ companyId }) {
  const { data = [] } = useServerQuery(['submissions', companyId], () => loadSubmissions(companyId), {
    live: true,
  });
  return Object.entries(SECTIONS).map(([status, title]) => (
    <CountedSection
      key={status}
      title={title}
      items={data.filter((document) => document.status === status)}
      renderItem={(document) => (
        <DocumentCard key={document.id} showHolder register={registers[document.table]} document={document} />
      )}
    />
  ));
}
