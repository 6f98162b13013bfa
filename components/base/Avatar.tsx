import { View } from 'react-native';

import { getInitials } from '@/core/format/text';
import type { Tone } from '@/tokens/colors';
import { useColors } from '@/tokens/theme';

import { AppText } from './AppText';

const tones: Tone[] = ['primary', 'success', 'warning'];

/** The same name always gets the same tone. */
function selectTone(name: string): Tone {
  const characterSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return tones[characterSum % tones.length] ?? 'primary';
}

type Props = { name: string; size?: number; tone?: Tone };

export function Avatar({ name, size = 40, tone = selectTone(name) }: Props) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <AppText
        variant="bodyStrong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
