import { StyleSheet, View } from 'react-native';
import { radius, useLook, type Tone } from '../../theme';
import type { Icon } from './icon';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon: Glyph, tone = 'accent', size = 40, round }: IconTileProps) {
  const { tint, strongTint, text } = useLook().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: round ? radius.pill : size * 0.3 },
        { backgroundColor: tint, borderColor: strongTint },
      ]}
    >
      <Glyph size={Math.round(size * 0.47)} color={text} strokeWidth={2.1} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
