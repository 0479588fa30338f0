import AppText from '../../components/AppText';
import Body from '../../components/Body';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import MenuGroup from '../../components/MenuGroup';
import MenuRow from '../../components/MenuRow';
import PersonCard from '../../components/more/PersonCard';
import Screen from '../../components/Screen';
import { DAILY_MENUS, SET_UP_MENUS } from '../../constants/menu';
import useQueue from '../../hooks/queue/useQueue';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePlant from '../../hooks/session/usePlant';
import useSignOut from '../../hooks/session/useSignOut';
import useInbox from '../../hooks/sync/useInbox';

export default function MoreScreen({ navigation }) {
  const user = useCurrentUser();
  const plant = usePlant();
  const signOut = useSignOut();
  const { waiting, refused } = useQueue();
  const { routeNames } = navigation.getParent().getState();
  const counts = { Queue: waiting.length + refused.length, Review: useInbox().toReview };

  const isOpen = ({ route }) => routeNames.includes(route);
  const groupOf = ({ title, tone, rows }) => (
    <MenuGroup key={title} title={title}>
      {rows.filter(isOpen).map(({ route, ...row }) => (
        <MenuRow
          key={route}
          {...row}
          tone={tone}
          count={counts[route]}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </MenuGroup>
  );
  const setUp = (
    <>
      {SET_UP_MENUS.map(groupOf)}
      <Button small kind="dangerOutlined" icon="log-out" label="Sign out" onPress={signOut} />
      <AppText variant="small" tone="muted" center>
        {plant.name} · Times are shown in {plant.timeZone}
      </AppText>
    </>
  );

  return (
    <Screen title="More">
      <Body>
        <PersonCard user={user} />
        <Columns left={DAILY_MENUS.map(groupOf)} right={setUp} />
      </Body>
    </Screen>
  );
}
