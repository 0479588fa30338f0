import { ruleLevel } from '@work-permit/rules';
import { useState } from 'react';
import conflictRules from '../../api/conflictRules';
import everyPage from '../../api/everyPage';
import permitTypes from '../../api/permitTypes';
import FormSection from '../../components/FormSection';
import AppText from '../../components/AppText';
import Body from '../../components/Body';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import UnderlinedTabs from '../../components/UnderlinedTabs';
import useServerAction from '../../hooks/server/useServerAction';
import useServerQuery from '../../hooks/server/useServerQuery';
import usePlant from '../../hooks/session/usePlant';
import useDialogs from '../../hooks/ui/useDialogs';

const LEVELS = [
  { value: 'allow', label: 'Allow', icon: 'checkmark-circle' },
  { value: 'warn', label: 'Warn', icon: 'alert-circle' },
  { value: 'block', label: 'Block', icon: 'ban' },
];

const WITHOUT_BLOCK = {
  warn: 'Both can then be active at once. The area authority only confirms having considered the other work.',
  allow: 'Both can then be active at once, and nobody is warned.',
};

async function loadTable() {
  const [types, rules] = await Promise.all([everyPage(permitTypes.list), everyPage(conflictRules.list)]);
  return { types, rules };
}

function Pairing({ type, other, rules }) {
  const current = ruleLevel(rules, type.id, other.id) ?? 'allow';
  const label = `${type.name} near ${other.id === type.id ? 'more of the same' : other.name}`;
  const { confirm } = useDialogs();
  const change = useServerAction(
    (level) =>
      level === 'allow'
        ? conflictRules.remove(rules.find((rule) => ruleLevel([rule], type.id, other.id)).id)
        : conflictRules.set([type.id, other.id], level),
    { success: 'Rule saved' },
  );
  const mayUnblock = (level) =>
    confirm({
      title: `Stop blocking ${label}?`,
      message: `${WITHOUT_BLOCK[level]} This holds at once, also for permits that are open.`,
      confirmLabel: 'Remove the block',
      danger: true,
    });
  async function choose(level) {
    if (level !== current && (current !== 'block' || (await mayUnblock(level)))) change.run(level);
  }
  return <ChipGroup label={label} options={LEVELS} value={current} onChange={choose} />;
}

function ConflictTable({ types, rules }) {
  const { conflictDistanceM } = usePlant().settings;
  const [typeId, setTypeId] = useState(null);
  const type = types.find(({ id }) => id === typeId) ?? types[0];
  if (!type) {
    return (
      <EmptyState
        icon="git-compare"
        title="No permit types yet"
        message="Once there are some, say here which of them get in each other’s way."
      />
    );
  }
  return (
    <Body>
      <UnderlinedTabs
        tabs={types.map(({ id, name }) => ({ key: id, label: name }))}
        value={type.id}
        onChange={setTypeId}
      />
      <FormSection>
        {types.map((other) => (
          <Pairing key={other.id} type={type} other={other} rules={rules} />
        ))}
      </FormSection>
      <AppText variant="small" tone="muted">
        Near means at the same time and within {conflictDistanceM} m, or at nested or connected locations.
        Warn has signers confirm that they considered the other work. Block also keeps the two from being
        active together, unless a safety officer overrides it.
      </AppText>
    </Body>
  );
}

export default function ConflictRulesScreen() {
  const table = useServerQuery('conflict table', loadTable);
  return (
    <Screen title="Conflicting work">
      <QueryState query={table}>{(loaded) => <ConflictTable {...loaded} />}</QueryState>
    </Screen>
  );
}
