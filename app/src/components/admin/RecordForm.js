import { useRoute } from '@react-navigation/native';
import { capitalised } from '@work-permit/rules';
import { createOrCorrect } from '../../api/attempts';
import { valuesOf } from '../../helpers/records';
import useServerQuery from '../../hooks/server/useServerQuery';
import Callout from '../Callout';
import QueryState from '../QueryState';
import Screen from '../Screen';
import EditForm from './EditForm';
import RetireButton, { isRetired } from './RetireButton';

/**
 * The screen that adds a register's record or, when the route has an `id`, edits and retires it. `blank` names
 * the fields and their first values, and `children` draws them from the form and the stored record.
 */
export default function RecordForm({ register, blank, onCreated, children, ...formProps }) {
  const { api, noun, retire, holder } = register;
  const id = useRoute().params?.id;
  // Never cached, because the form starts from the first answer that it gets.
  const stored = useServerQuery(['editing', noun, id], () => api.get(id), {
    enabled: Boolean(id),
    gcTime: 0,
  });

  // A document can't be handed to another holder, so that makes it another document.
  const save = (input, { record, edits }) =>
    record
      ? api.update(record, edits)
      : createOrCorrect(api, input, (earlier) => !holder || earlier[holder] === input[holder]);

  const formFor = (record) => (
    <EditForm
      record={record}
      valuesOf={(shown) => valuesOf(blank, shown)}
      save={save}
      success={`${capitalised(noun)} ${record ? 'saved' : 'added'}`}
      onSaved={record ? undefined : onCreated}
      {...formProps}
    >
      {(form) => (
        <>
          {record && retire && isRetired(register, record) && (
            <Callout tone="warning" icon="archive" title={retire.state}>
              {retire.effect}
            </Callout>
          )}
          {children(form, record)}
          {record && retire && <RetireButton register={register} record={record} />}
        </>
      )}
    </EditForm>
  );

  return (
    <Screen title={`${id ? 'Edit' : 'New'} ${noun}`}>
      {id ? <QueryState query={stored}>{formFor}</QueryState> : formFor(null)}
    </Screen>
  );
}
