// Bundles the app for iOS and Android, which catches imports that only the browser accepts.
import { expo } from './run.js';

expo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--output-dir',
  '.expo/phones',
]);
