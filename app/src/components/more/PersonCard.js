import { StyleSheet, View } from 'react-native';
import { layout, radius, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { ROLE_LOOK } from '../../constants/roles';
import { initials } from '../../helpers/text';
import AppText from '../AppText';
import Card from '../Card';
import RowText from '../RowText';
import StatusPill from '../StatusPill';

export default function PersonCard({ user }) {
  const { colours } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[layout.row, styles.card]}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: colours.peach }]}>
          <AppText variant="heading" colour={colours.onPeach} maxFontSizeMultiplier={1.2}>
            {initials(user.name)}
          </AppText>
        </View>
        <RowText variant="heading" label={user.name} description={user.companyName} />
      </View>
      <View style={[layout.row, styles.roles]}>
        {user.roles.map((role) => (
          <StatusPill key={role} {...ROLE_LOOK[role]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  avatar: {
    width: 52,
    height: 52,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  roles: { flexWrap: 'wrap' },
});
