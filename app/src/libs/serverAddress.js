import Constants from 'expo-constants';
import storage from './storage';

const DEMO_PORT = 8090;

function besideExpo() {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return __DEV__ && host ? `http://${host}:${DEMO_PORT}` : null;
}

export default {
  canChange: true,
  recall: async () => (await storage.read('server')) ?? besideExpo(),
  remember: (server) => storage.write('server', server),
};
