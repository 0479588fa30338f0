import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import useTheme from '../assets/theme/useTheme';
import Card from './Card';
import SectionHeading from './SectionHeading';

export default function MenuGroup({ title, children }) {
  const { colours } = useTheme();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <>
      {title ? <SectionHeading>{title}</SectionHeading> : null}
      <Card flush>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && [styles.divided, { borderColor: colours.border }]}>
            {row}
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ divided: { borderTopWidth: 1 } });
