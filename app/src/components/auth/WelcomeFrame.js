import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import useWide from '../../hooks/ui/useWide';
import AppText from '../AppText';
import Body from '../Body';
import BrandMark from '../BrandMark';
import Icon from '../Icon';
import Screen from '../Screen';

const PROMISES = [
  ['create', 'Permits issued and signed at the job'],
  ['people', 'Who is working where, live'],
  ['warning', 'Alerts when a condition is broken'],
];

function Poster() {
  const { colours } = useTheme();
  return (
    <LinearGradient colors={colours.hero} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.poster}>
      <AppText variant="hero" colour={colours.onHero} style={styles.name}>
        Work Permit
      </AppText>
      {PROMISES.map(([icon, text]) => (
        <View key={icon} style={[layout.row, styles.promise]}>
          <Icon name={icon} size={22} colour={colours.onHero} />
          <AppText variant="strong" colour={colours.onHero} style={layout.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </LinearGradient>
  );
}

/** The frame of the screens that come before the tabs. */
export default function WelcomeFrame({ title, subtitle, footer, children }) {
  const wide = useWide();
  return (
    <Screen bare title={title}>
      <View style={styles.split}>
        {wide && <Poster />}
        <View style={styles.page}>
          <Body narrow centred footer={footer}>
            <View style={styles.head}>
              <BrandMark size={52} />
              <AppText role="heading" aria-level={1} variant="title" center>
                {title}
              </AppText>
              {subtitle ? (
                <AppText tone="muted" center>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {children}
          </Body>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  poster: { width: '38%', justifyContent: 'center', gap: space.lg, padding: space.xxl * 2 },
  name: { fontSize: 40, lineHeight: 48, marginBottom: space.sm },
  promise: { gap: space.md },
  page: { flex: 1 },
  head: { alignItems: 'center', gap: space.xs, paddingTop: space.md, paddingBottom: space.xs },
});
