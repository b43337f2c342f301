import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Magnet from 'lucide-react-native/icons/magnet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { DRAWING_TOOLS } from '../../../domain/drawing';
import type { Sketch } from '../../components/chart/model/sketch';
import { TOOL_ICONS } from '../../components/chart/toolIcons';
import { IconButton, Row } from '../../components/ui';
import { space } from '../../theme';
import { useChartSettings } from './chartSettings';

export const ChartToolbar = memo(function ChartToolbar({
  sketch,
  canUndo,
}: {
  sketch: Sketch;
  canUndo: boolean;
}) {
  const { t } = useTranslation('chart');
  const { magnet, showTrades } = useChartSettings();
  const armed = useStore(sketch.store, ({ tool }) => tool);
  const editable = useStore(sketch.store, (state) => state.editable);

  return (
    <Row
      role="toolbar"
      aria-label={t('tools.label')}
      justify="space-between"
      gap="none"
      style={styles.toolbar}
    >
      <Row gap="none">
        {DRAWING_TOOLS.map((tool) => (
          <IconButton
            key={tool}
            icon={TOOL_ICONS[tool]}
            label={t(`tools.${tool}`)}
            selected={tool === armed}
            disabled={!editable}
            onPress={() => (tool === armed ? sketch.cancel() : sketch.arm(tool))}
          />
        ))}
      </Row>
      <Row gap="none">
        <IconButton
          icon={Magnet}
          label={t('tools.magnet')}
          selected={magnet}
          onPress={() => useChartSettings.setState({ magnet: !magnet })}
        />
        <IconButton
          icon={ArrowUpDown}
          label={t('tools.trades')}
          selected={showTrades}
          onPress={() => useChartSettings.setState({ showTrades: !showTrades })}
        />
        <IconButton
          icon={Undo2}
          label={t('tools.undo')}
          disabled={!editable || !canUndo}
          onPress={sketch.undo}
        />
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexGrow: 1, paddingHorizontal: 6, paddingVertical: space.xxs },
});
