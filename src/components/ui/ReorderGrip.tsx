import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { layout, radius, useLook } from '../../theme';
import { Touchable } from './Touchable';

interface ReorderGripProps {
  name: string;
  drag: PanGesture;
  disabled: boolean;
  onStep: (step: number) => void;
  onPress: () => void;
}

const STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

export function ReorderGrip({ name, drag, disabled, onStep, onPress }: ReorderGripProps) {
  const { t } = useTranslation();
  const { colors } = useLook();

  const stepOnArrow = (event: KeyboardEvent) => {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    onStep(step);
  };

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <Touchable
          aria-label={t('reorder.move', { name })}
          accessibilityActions={[
            { name: 'up', label: t('reorder.up') },
            { name: 'down', label: t('reorder.down') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'up' ? -1 : 1)}
          {...(Platform.OS === 'web' && { onKeyDown: stepOnArrow })}
          disabled={disabled}
          onPress={onPress}
          style={styles.grip}
        >
          <GripVertical size={20} color={colors.textMuted} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: layout.touch,
    height: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
