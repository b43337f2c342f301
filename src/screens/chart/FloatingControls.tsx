import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Trade } from '../../../domain/trade';
import type { Chart } from '../../components/chart/model/chart';
import { outcomeOf } from '../../components/chart/model/tradeMarks';
import { showsLatest } from '../../components/chart/model/viewport';
import { Badge, Button, IconButton } from '../../components/ui';
import { radius, space, useLook } from '../../theme';
import { useFormat } from '../../utils/format';

interface FloatingControlsProps {
  chart: Chart;
  feedLost: boolean;
  olderFailed: boolean;
}

/** What shows over the plot only when it is of use. */
export const FloatingControls = memo(function FloatingControls({
  chart,
  feedLost,
  olderFailed,
}: FloatingControlsProps) {
  const { camera, sketch, controls } = chart;
  const { t } = useTranslation('chart');
  const atLatest = useStore(camera.store, ({ viewport, view }) => showsLatest(viewport, view.series));
  const fitted = useStore(camera.store, ({ viewport }) => viewport.prices === null);
  const lacksOlder = useStore(
    camera.store,
    ({ view }) => view.fromSlot < view.series.firstSlot && view.series.olderCursor !== null,
  );
  const hasSelection = useStore(sketch.store, ({ selectedId }) => selectedId !== null);
  const hint = useStore(
    sketch.store,
    ({ tool, draft }) => tool && (tool === 'hline' ? tool : draft ? 'second' : 'first'),
  );
  const trade = useStore(controls.store, (state) => state.trade);

  return (
    <>
      <View role="status" style={styles.notes}>
        {hint && (
          <Backed>
            <Badge tone="accent" label={t(`hint.${hint}`)} />
          </Backed>
        )}
        {feedLost && (
          <Backed>
            <Badge dot tone="loss" label={t('notLive')} />
          </Backed>
        )}
        {lacksOlder && (
          <Backed>
            <Badge
              tone={olderFailed ? 'warning' : 'neutral'}
              label={t(olderFailed ? 'olderFailed' : 'loadingOlder')}
            />
          </Backed>
        )}
      </View>
      <View style={styles.actions}>
        {trade && <TradeLink trade={trade} />}
        {hasSelection && (
          <Backed>
            <IconButton icon={Trash} tone="loss" label={t('tools.delete')} onPress={sketch.removeSelected} />
          </Backed>
        )}
        {!fitted && (
          <Backed>
            <IconButton icon={MoveVertical} label={t('fitPrices')} onPress={camera.fitPrices} />
          </Backed>
        )}
        {!atLatest && (
          <Backed>
            <IconButton icon={ChevronsRight} label={t('jumpToNow')} onPress={camera.jumpToLatest} />
          </Backed>
        )}
      </View>
    </>
  );
});

function TradeLink({ trade }: { trade: Trade }) {
  const { t } = useTranslation(['chart', 'common']);
  const format = useFormat();
  const navigation = useNavigation();
  const label = `${t(`common:side.${trade.side}`)} ${format.lots(trade.volume)} · ${format.signedMoney(trade.pnl, trade.currency)}`;
  return (
    <Backed corner={radius.control}>
      <Button
        variant="secondary"
        size="sm"
        tone={outcomeOf(trade)}
        icon={ArrowUpRight}
        label={label}
        aria-label={t('trade.open', { trade: label })}
        onPress={() => navigation.navigate('Trade', { accountId: trade.accountId, tradeId: trade.id })}
      />
    </Backed>
  );
}

/** Keeps candles from showing through a tinted control. */
function Backed({ corner = radius.pill, children }: { corner?: number; children: ReactNode }) {
  return <View style={{ borderRadius: corner, backgroundColor: useLook().colors.card }}>{children}</View>;
}

const styles = StyleSheet.create({
  notes: { alignItems: 'center', gap: space.xs, padding: space.sm, pointerEvents: 'none' },
  actions: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
});
