import { useNavigation } from '@react-navigation/native';
import everyPage from '../../api/everyPage';
import useServerQuery from '../../hooks/server/useServerQuery';
import AppText from '../AppText';
import Button from '../Button';
import QueryState from '../QueryState';
import SectionHeading from '../SectionHeading';
import DocumentCard from './DocumentCard';

/** A person's qualifications, or a company's papers. */
export default function HeldDocuments({ register, holderId, readOnly }) {
  const { api, noun, nouns, form } = register;
  const holder = { [register.holder]: holderId };
  const navigation = useNavigation();
  const held = useServerQuery([nouns, holder], () => everyPage((page) => api.list({ ...page, ...holder })), {
    live: true,
  });
  return (
    <>
      <SectionHeading>{nouns}</SectionHeading>
      <QueryState query={held}>
        {(documents) =>
          documents.length === 0 ? (
            <AppText tone="muted">No {nouns} are recorded.</AppText>
          ) : (
            documents.map((document) => (
              <DocumentCard
                key={document.id}
                register={register}
                document={document}
                onPress={readOnly ? null : undefined}
              />
            ))
          )
        }
      </QueryState>
      {!readOnly && (
        <Button
          small
          kind="outlined"
          icon="add"
          label={`Add ${noun}`}
          onPress={() => navigation.navigate(form, holder)}
        />
      )}
    </>
  );
}
