import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

/** One family per weight: with `fontWeight`, Android falls back to its system font. */
export const fontFiles = {
  JakartaMedium: PlusJakartaSans_500Medium,
  JakartaBold: PlusJakartaSans_700Bold,
  JakartaExtraBold: PlusJakartaSans_800ExtraBold,
  JetBrainsMono: JetBrainsMono_500Medium,
};

export const typography = {
  largeTitle: { fontFamily: 'JakartaExtraBold', fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  figure: { fontFamily: 'JakartaExtraBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title: { fontFamily: 'JakartaExtraBold', fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  heading: { fontFamily: 'JakartaExtraBold', fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: 'JakartaMedium', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'JakartaBold', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'JakartaMedium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'JakartaBold', fontSize: 13, lineHeight: 18 },
  small: { fontFamily: 'JakartaMedium', fontSize: 11, lineHeight: 15 },
  badge: { fontFamily: 'JakartaBold', fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: 'JakartaExtraBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: 'JetBrainsMono', fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
