import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useCramped from '../hooks/ui/useCramped';
import useFieldBox from '../hooks/ui/useFieldBox';
import BareInput from './BareInput';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchBox({ value, onChange, placeholder = 'Search', autoFocus, style }) {
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  const cramped = useCramped();
  const box = useFieldBox({ focused });
  return (
    <View style={[box, styles.box, !focused && { borderColor: colours.border }, style]}>
      <Icon name="search" tone="muted" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={cramped ? 'Search' : placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="muted"
          size={20}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingLeft: space.md }, input: { paddingHorizontal: space.sm } });
