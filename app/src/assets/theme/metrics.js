import { StyleSheet } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 16, xl: 28, pill: 999 };

/** The smallest side of anything that a gloved thumb must hit. */
export const TARGET = 48;
export const FIELD_HEIGHT = 50;
export const NARROWEST = 320;
export const WIDE_FROM = 900;
export const RAIL_WIDTH = 220;

export const font = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

export const type = StyleSheet.create({
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  heading: { fontFamily: font.bold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: font.bold, fontSize: 22, lineHeight: 28 },
  figure: { fontFamily: font.bold, fontSize: 22, lineHeight: 28, fontVariant: ['tabular-nums'] },
  hero: { fontFamily: font.bold, fontSize: 32, lineHeight: 40, fontVariant: ['tabular-nums'] },
});

export const layout = StyleSheet.create({
  // In a browser, text would otherwise stay as wide as its longest word.
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  column: { width: '100%', maxWidth: 800, alignSelf: 'center', paddingHorizontal: space.lg },
  narrow: { maxWidth: 460 },
  fluid: { maxWidth: '100%', paddingHorizontal: space.xl },
});
