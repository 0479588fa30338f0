import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { space } from '../../assets/theme/metrics';
import usePagedList from '../../hooks/server/usePagedList';
import useDebounced from '../../hooks/ui/useDebounced';
import useWide from '../../hooks/ui/useWide';
import Button from '../Button';
import PagedList from '../PagedList';
import Screen from '../Screen';
import SearchBox from '../SearchBox';
import UnderlinedTabs from '../UnderlinedTabs';

const NO_MATCH = {
  icon: 'search',
  tone: 'neutral',
  title: 'Nothing found',
  message: 'Try fewer letters, or another tab.',
};

const retiredTab = ({ nouns, retire }) => ({
  key: 'retired',
  label: retire.state,
  params: { archived: true },
  empty: {
    tone: 'neutral',
    title: `No ${retire.state.toLowerCase()} ${nouns}`,
    message: 'Whatever is put out of use is kept here, and can be restored.',
  },
});

/**
 * The searchable list of a register. `tabs` come between its current records and its retired ones, each as
 * { key, label, params, empty }. `newRecord` holds the form's params, or is false for those who may not add.
 * `overview`, as { list, renderItem }, stands in for the current records, and does its own search by `onSearch`.
 */
export default function RecordList({
  register,
  title,
  searchLabel = `Search ${register.nouns}`,
  params,
  tabs = [],
  emptyMessage,
  newRecord = {},
  actions,
  overview,
  onSearch,
  renderItem,
}) {
  const { api, noun, nouns, icon, form, retire } = register;
  const navigation = useNavigation();
  const wide = useWide();
  const [typed, setTyped] = useState('');
  const [tabKey, setTabKey] = useState('current');
  const q = useDebounced(typed.trim());

  const allTabs = [
    { key: 'current', label: 'Current', empty: { title: `No ${nouns} yet`, message: emptyMessage } },
    ...tabs,
    ...(retire ? [retiredTab(register)] : []),
  ];
  const tab = allTabs.find(({ key }) => key === tabKey);
  const shown = tabKey === 'current' && overview;
  const list = usePagedList(
    nouns,
    api.list,
    { ...params, ...tab.params, q },
    { live: true, enabled: !shown },
  );

  const search = (text) => {
    setTyped(text);
    onSearch?.(text.trim());
  };
  const add = newRecord && (
    <Button
      small={wide}
      icon="add"
      label={`Add ${noun}`}
      onPress={() => navigation.navigate(form, newRecord)}
    />
  );
  const deskActions = (
    <>
      {actions}
      {add}
    </>
  );

  return (
    <Screen title={title} actions={wide ? deskActions : actions}>
      <PagedList
        list={list}
        gap={space.sm}
        header={
          <>
            <SearchBox value={typed} onChange={search} placeholder={searchLabel} />
            {allTabs.length > 1 && <UnderlinedTabs tabs={allTabs} value={tabKey} onChange={setTabKey} />}
          </>
        }
        renderItem={renderItem}
        empty={q ? NO_MATCH : { icon, ...tab.empty }}
        footer={!wide && add}
        {...shown}
      />
    </Screen>
  );
}
