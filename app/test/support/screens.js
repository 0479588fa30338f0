import { fireEvent, screen } from '@testing-library/react-native';
import routes from '../../src/navigators/routes';
import tabs from '../../src/navigators/tabs';

// Import this before the app, so that the app is loaded with these stand-ins for native views.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-linking', () => ({ createURL: () => 'workpermit://' }));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

export const PATIENTLY = { timeout: 20_000 };

// Jest compiles a screen when it is first loaded, which must not use up the patience of a test.
[...tabs, ...routes].forEach((route) => route.load());

// The real server answers when it likes, so updates cannot all be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const see = (text) => screen.findAllByText(text, {}, PATIENTLY);
export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, PATIENTLY));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENTLY), text);
