import { LIMITS } from '@work-permit/rules';
import { useState } from 'react';
import RecordChoice from '../../components/admin/RecordChoice';
import Button from '../../components/Button';
import CheckRow from '../../components/CheckRow';
import ReviewCard from '../../components/documents/ReviewCard';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchBox from '../../components/SearchBox';
import UnderlinedTabs from '../../components/UnderlinedTabs';
import registers from '../../constants/registers';
import { toggled } from '../../helpers/choices';
import { plural } from '../../helpers/text';
import { toastSuccess } from '../../helpers/toast';
import usePagedList from '../../hooks/server/usePagedList';
import useServerAction from '../../hooks/server/useServerAction';
import useDebounced from '../../hooks/ui/useDebounced';

const NOTHING_WAITS = {
  icon: 'checkmark-done',
  tone: 'success',
  title: 'Nothing to review',
  message: 'What contractors submit waits here, and does not count until it is verified.',
};
const NO_MATCH = {
  icon: 'search',
  tone: 'neutral',
  title: 'Nothing found',
  message: 'Try fewer letters, another company or the other tab.',
};

function usePending(register, label, filters) {
  const params = { view: 'review', ...filters };
  const list = usePagedList(register.nouns, register.api.list, params, { live: true });
  const count = list.hasMore ? `${list.items.length}+` : list.items.length;
  return { key: register.nouns, label, count, register, list };
}

/** A tick is for a document as it was read, so it drops when the document changes. */
const tickOf = ({ id, etag }) => `${id} ${etag}`;

export default function ReviewScreen() {
  const [typed, setTyped] = useState('');
  const [companyId, setCompanyId] = useState(null);
  const filters = { q: useDebounced(typed.trim()), companyId };
  const queues = [
    usePending(registers.qualifications, 'Qualifications', filters),
    usePending(registers.papers, 'Company papers', filters),
  ];
  const [chosen, setChosen] = useState(null);
  const { key, register, list } =
    queues.find((queue) => (chosen ? queue.key === chosen : queue.count)) ?? queues[0];

  const [ticks, setTicks] = useState([]);
  const tickable = list.items.slice(0, LIMITS.page);
  const ticked = list.items.filter((document) => ticks.includes(tickOf(document)));
  const verify = useServerAction(() => register.api.verifyAll(ticked.map(({ id, etag }) => ({ id, etag }))), {
    onSuccess({ verified }) {
      setTicks([]);
      toastSuccess(`${plural(verified, register.noun)} verified`);
    },
  });

  const header = (
    <>
      <SearchBox value={typed} onChange={setTyped} placeholder="Name or kind" />
      <RecordChoice
        clearable
        label="Company"
        placeholder="All companies"
        register={registers.companies}
        filter={{ type: 'external' }}
        value={companyId}
        onChange={setCompanyId}
      />
      <UnderlinedTabs tabs={queues} value={key} onChange={setChosen} />
      {tickable.length > 1 && (
        <CheckRow
          label={`Tick all ${tickable.length} listed`}
          value={ticked.length >= tickable.length}
          onChange={(all) => setTicks(all ? tickable.map(tickOf) : [])}
        />
      )}
    </>
  );
  const verifyTicked = ticked.length > 0 && (
    <Button
      icon="checkmark-done"
      label={`Verify ${ticked.length} ticked`}
      busy={verify.busy}
      onPress={() => verify.run()}
    />
  );

  return (
    <Screen title="To review">
      <PagedList
        list={list}
        header={header}
        renderItem={(document) => (
          <ReviewCard
            key={document.id}
            register={register}
            document={document}
            ticked={ticked.includes(document)}
            onTick={() => setTicks(toggled(ticks, tickOf(document)))}
          />
        )}
        empty={filters.q || companyId ? NO_MATCH : NOTHING_WAITS}
        footer={verifyTicked}
      />
    </Screen>
  );
}
