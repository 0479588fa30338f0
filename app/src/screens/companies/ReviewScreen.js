import { useState } from 'react';
import ReviewCard from '../../components/documents/ReviewCard';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import UnderlinedTabs from '../../components/UnderlinedTabs';
import registers from '../../constants/registers';
import usePagedList from '../../hooks/server/usePagedList';

const NOTHING_WAITS = {
  icon: 'checkmark-done',
  tone: 'success',
  title: 'Nothing to review',
  message: 'What contractors submit waits here, and does not count until it is verified.',
};

function usePending(register, label) {
  const list = usePagedList(register.nouns, register.api.list, { status: 'pending' }, { live: true });
  const count = list.hasMore ? `${list.items.length}+` : list.items.length;
  return { key: register.nouns, label, count, register, list };
}

export default function ReviewScreen() {
  const queues = [
    usePending(registers.qualifications, 'Qualifications'),
    usePending(registers.papers, 'Company papers'),
  ];
  const [chosen, setChosen] = useState(null);
  const { key, register, list } =
    queues.find((queue) => (chosen ? queue.key === chosen : queue.count)) ?? queues[0];
  return (
    <Screen title="To review">
      <PagedList
        list={list}
        header={<UnderlinedTabs tabs={queues} value={key} onChange={setChosen} />}
        renderItem={(document) => <ReviewCard key={document.id} register={register} document={document} />}
        empty={NOTHING_WAITS}
      />
    </Screen>
  );
}
