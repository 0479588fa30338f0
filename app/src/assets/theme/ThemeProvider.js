import { StatusBar } from 'expo-status-bar';
import { createContext } from 'react';
import { useColorScheme } from 'react-native';
import dark from './dark';
import light from './light';

export const ThemeContext = createContext(light);

export default function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? dark : light;
  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeContext>
  );
}
