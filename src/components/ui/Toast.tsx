import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { layout, radius, space, useLook, type Tone } from '../../theme';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

interface Message {
  text: string;
  tone: Tone;
  stayMs: number;
}

const useShownToast = create<{ message: Message | null }>(() => ({ message: null }));

const show = (tone: Tone, stayMs: number) => (text: string) =>
  useShownToast.setState({ message: { text, tone, stayMs } });
const dismiss = () => useShownToast.setState({ message: null });

/** One at a time: a new toast replaces the last. */
export const toast = { success: show('gain', 3000), info: show('accent', 3000), error: show('loss', 5000) };

export function ToastHost() {
  const message = useShownToast((state) => state.message);
  const { top } = useSafeAreaInsets();
  useEffect(() => dismiss, []);
  return (
    <View aria-live="polite" style={[styles.host, { top: top + space.md }]}>
      {message && <Toast key={message.text} message={message} />}
    </View>
  );
}

function Toast({ message }: { message: Message }) {
  const { colors, tones, shadows } = useLook();
  const { solid, text } = tones[message.tone];
  const Glyph = TONE_ICONS[message.tone];

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(dismiss, message.stayMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <Animated.View
      entering={FadeInUp.duration(250)}
      style={[
        styles.toast,
        { backgroundColor: colors.raised, borderColor: solid, boxShadow: shadows.floating },
      ]}
    >
      <Glyph size={18} color={text} />
      <Text weight="semibold" style={styles.text}>
        {message.text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: layout.overlay,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
  text: { flex: 1, fontSize: 13 },
});
