import { createURL } from 'expo-linking';
import routes from './routes';
import tabs from './tabs';

const pathsOf = (table) => Object.fromEntries(table.map(({ name, path }) => [name, path]));

export default {
  prefixes: [createURL('/')],
  config: {
    path: 'app',
    // A screen opened from a link has the tabs beneath it, so that its Back button leads somewhere.
    initialRouteName: 'Tabs',
    screens: { ...pathsOf(routes), Tabs: { screens: pathsOf(tabs) } },
  },
};
