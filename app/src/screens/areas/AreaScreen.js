import { useEffect, useState } from 'react';
import areas from '../../api/areas';
import { space } from '../../assets/theme/metrics';
import AreaActions from '../../components/areas/AreaActions';
import AreaSummary from '../../components/areas/AreaSummary';
import PlanEntry, { SharedHours } from '../../components/areas/PlanEntry';
import PagedList from '../../components/PagedList';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import UnderlinedTabs from '../../components/UnderlinedTabs';
import { daysOf } from '../../helpers/dayPlan';
import useServerQuery from '../../hooks/server/useServerQuery';
import useNow from '../../hooks/sync/useNow';

const NOTHING_PLANNED = {
  icon: 'calendar',
  tone: 'neutral',
  title: 'Nothing is planned',
  message: 'Permits for this day will show here on a time line.',
};

export default function AreaScreen({ route }) {
  const { id } = route.params;
  const now = useNow(10_000);
  const [dayKey, setDayKey] = useState();
  const record = useServerQuery(['area', id], () => areas.get(id), { live: true });
  const plan = useServerQuery(['day plan', id], () => areas.plan(id), { live: true });
  const days = plan.data ? daysOf(plan.data, now) : [];
  const day = days.find(({ from }) => from === dayKey) ?? days[0];

  // Midnight changes nothing at the plant, so no poll brings news of it.
  const { refetch } = plan;
  const isOfYesterday = Date.parse(plan.data?.midnight) <= now;
  useEffect(() => {
    if (isOfYesterday) refetch({ cancelRefetch: false });
  }, [isOfYesterday, now, refetch]);

  const list = {
    items: day?.permits ?? [],
    loading: plan.isLoading,
    error: plan.error,
    refresh: () => Promise.all([record.refetch(), plan.refetch()]),
  };
  const tabs = days.map(({ from, permits }) => ({
    key: from,
    label: from <= now ? 'Today' : 'Tomorrow',
    count: permits.length,
  }));
  return (
    <Screen title={record.data?.name ?? 'Area'}>
      <QueryState query={record}>
        {(area) => (
          <PagedList
            list={list}
            gap={space.sm}
            header={
              <>
                <AreaSummary area={area} />
                <SectionHeading>Day plan</SectionHeading>
                <UnderlinedTabs tabs={tabs} value={day?.from} onChange={setDayKey} />
                {list.items.length > 0 && <SharedHours day={day} />}
              </>
            }
            renderItem={(permit) => <PlanEntry permit={permit} day={day} now={now} />}
            empty={NOTHING_PLANNED}
            footer={<AreaActions area={area} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
