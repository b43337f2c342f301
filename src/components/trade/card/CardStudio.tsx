import EyeOff from 'lucide-react-native/icons/eye-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Trade } from '../../../../domain/trade';
import { useAccount } from '../../../hooks/data';
import { useShareFile } from '../../../hooks/history/useShareFile';
import { radius, useBreakpoint, useLook } from '../../../theme';
import { cardFactsOf } from '../../../utils/cardFacts';
import { useFormat } from '../../../utils/format';
import { useTradeCandles } from '../../chart/useTradeCandles';
import { Button, Page, RowGroup, Segmented, Stack, Text, ToggleRow, usePageInsets } from '../../ui';
import { TEMPLATE_NAMES, TradeCard, type TemplateName } from './TradeCard';
import { useSnapshot } from './useSnapshot';

const WIDEST_PREVIEW = 360;

/** The page on which a trade's card is chosen, previewed and shared. */
export function CardStudio({ trade }: { trade: Trade }) {
  const { t } = useTranslation(['trade', 'common']);
  const { colors, shadows } = useLook();
  const format = useFormat();
  const { wide } = useBreakpoint();
  const column = useWindowDimensions().width - 2 * usePageInsets().side;
  const startBalance = useAccount(trade.accountId, (account) => account.startBalance);
  const candles = useTradeCandles(trade);
  const [template, setTemplate] = useState<TemplateName>('spotlight');
  const [hideAmounts, setHideAmounts] = useState(false);
  const { stage, takeBase64 } = useSnapshot();
  const { share, busy } = useShareFile();

  const facts = cardFactsOf(trade, { hideAmounts, startBalance }, t, format);
  const draw = (width: number) => (
    <TradeCard
      template={template}
      width={width}
      facts={facts}
      market={{ trade, series: candles.data ?? null }}
    />
  );
  const shareImage = () =>
    share(async () => ({
      name: `holdline-${trade.symbol.replace(/\W/g, '')}-${format.dayOf(trade.closeTime)}.png`,
      type: 'image/png',
      base64: await takeBase64(draw),
    }));

  const awaitsCandles = template === 'chart' && candles.isPending;
  const shareButton = (
    <Button label={t('card.share')} icon={Share2} busy={busy || awaitsCandles} onPress={shareImage} />
  );

  return (
    <Page title={t('card.title')} back footer={!wide && shareButton}>
      <Stack gap={wide ? 'xxl' : 'lg'} style={wide && styles.sideBySide}>
        <View
          accessible
          role="img"
          aria-label={[t('card.preview'), facts.symbol, facts.side, facts.headline, facts.subline].join(', ')}
          style={[styles.preview, { borderColor: colors.line, boxShadow: shadows.hero }]}
        >
          {draw(Math.min(WIDEST_PREVIEW, wide ? column / 2 : column - 2))}
        </View>
        <Stack grow={wide}>
          <Segmented
            label={t('card.template')}
            options={TEMPLATE_NAMES.map((value) => ({ value, label: t(`card.${value}`) }))}
            value={template}
            onChange={setTemplate}
          />
          <RowGroup>
            <ToggleRow
              icon={EyeOff}
              title={t('card.hideAmounts')}
              detail={t('card.hideAmountsDetail')}
              value={hideAmounts}
              onChange={setHideAmounts}
            />
          </RowGroup>
          {wide && shareButton}
          <Text variant="caption" align="center">
            {t('card.privacy')}
          </Text>
        </Stack>
        {stage}
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  preview: { alignSelf: 'center', borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
});
