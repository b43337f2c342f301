import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space, useBreakpoint, useLook } from '../../theme';
import { Concealable } from './Concealable';
import { IconButton } from './IconButton';
import { SectionHeading } from './SectionHeading';
import { Row, Stack } from './Stack';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays above what scrolls, and fixes the sheet's height so that it does not jump as a list shrinks. */
  pinned?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: '180ms' as const };
const RISE = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 24 }] } },
  animationDuration: '180ms' as const,
  animationTimingFunction: 'ease-out' as const,
};

/** A bottom sheet on a phone, and a dialog on anything wider. */
export function Sheet(props: SheetProps) {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, subtitle, pinned, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors, shadows } = useLook();
  const { wide } = useBreakpoint();
  const { bottom } = useSafeAreaInsets();
  // The modal itself does not animate: iOS would refuse to open a sheet while the last one fades out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Concealable>
        <Animated.View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, FADE_IN, { backgroundColor: colors.scrim }]}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, wide && styles.stageWide]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              RISE,
              wide ? styles.dialog : [styles.bottomSheet, { paddingBottom: bottom }],
              Boolean(pinned) && styles.tall,
              { backgroundColor: colors.card, borderColor: colors.lineFirm, boxShadow: shadows.floating },
            ]}
          >
            {!wide && <View style={[styles.handle, { backgroundColor: colors.lineFirm }]} />}
            <Row style={styles.header}>
              <Stack grow>
                <SectionHeading title={title} subtitle={subtitle} />
              </Stack>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </Row>
            {pinned && <View style={styles.pinned}>{pinned}</View>}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
            {footer && <Stack style={[styles.footer, { borderColor: colors.lineFaint }]}>{footer}</Stack>}
          </Animated.View>
        </KeyboardAvoidingView>
      </Concealable>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  stageWide: { justifyContent: 'center' },
  panel: { width: '100%', maxHeight: '88%', borderWidth: 1 },
  dialog: { maxWidth: layout.overlay, borderRadius: radius.sheet, paddingTop: space.sm },
  bottomSheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomWidth: 0,
  },
  tall: { height: 640 },
  handle: { width: 36, height: 4, marginTop: space.sm, alignSelf: 'center', borderRadius: radius.pill },
  header: { paddingVertical: space.sm, paddingLeft: space.xl, paddingRight: space.lg },
  pinned: { paddingHorizontal: space.xl, paddingBottom: space.sm },
  body: { gap: space.lg, paddingTop: space.xs, paddingHorizontal: space.xl, paddingBottom: space.xl },
  footer: { borderTopWidth: 1, paddingTop: space.lg, paddingHorizontal: space.xl, paddingBottom: space.xl },
});
