import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout, space, TARGET } from '../../assets/theme/metrics';
import registers from '../../constants/registers';
import { joinParts, plural } from '../../helpers/text';
import Card from '../Card';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import RecordLine from './RecordLine';

const DEEPEST_INDENT = 4;

/** An area or a location, which opens its form, with a button that shows what lies inside it. */
export default function TreeLine({ line: { id, name, depth, row, holds, locations, open }, pill, onToggle }) {
  const navigation = useNavigation();
  const { icon, form } = row ? registers.locations : registers.areas;
  return (
    <View style={{ paddingLeft: Math.min(depth, DEEPEST_INDENT) * space.md }}>
      <Card flush style={styles.card}>
        <Touchable onPress={() => navigation.navigate(form, { id })} style={[layout.fill, styles.record]}>
          <RecordLine
            icon={icon}
            tone={row ? undefined : 'info'}
            title={name}
            subtitle={
              row ? joinParts(row.tag, holds > 0 && `${holds} inside`) : plural(locations, 'location')
            }
            pill={pill}
          />
        </Touchable>
        {holds > 0 && (
          <IconButton
            icon={open ? 'chevron-up' : 'chevron-down'}
            label={`${open ? 'Fold' : 'Unfold'} ${name}`}
            size={20}
            onPress={() => onToggle(id)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  record: { flexDirection: 'row', minHeight: TARGET, padding: space.md, outlineOffset: -2 },
});
