export { hide as default } from 'expo-splash-screen';
