import { StyleSheet } from 'react-native';

const USUAL_FONT_SIZE = 16;

export const browserTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

/** Applies the browser's font size setting, which sizes in pixels would ignore, up to `most` times. */
export default function enlarged(style, most = Infinity) {
  if (browserTextScale <= 1) return style;
  const scale = Math.min(browserTextScale, most);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
