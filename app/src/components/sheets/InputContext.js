import { createContext } from 'react';
import { TextInput } from 'react-native';

/** A phone's bottom sheet rises above the keyboard only for its own kind of input, so it supplies that here. */
export default createContext({ Text: TextInput });
