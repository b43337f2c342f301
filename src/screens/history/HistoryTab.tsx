import { useState } from 'react';
import { View } from 'react-native';
import type { TradeFilter } from '../../../domain/tradeFilter';
import { HistoryFilters, TradeList } from '../../components/history';
import { Stack, usePageInsets } from '../../components/ui';

export function HistoryTab({ accountId }: { accountId: string }) {
  const { side } = usePageInsets();
  const [chosen, setChosen] = useState<TradeFilter>({});
  const filter = { ...chosen, accountId };
  const change = (changes: TradeFilter) => setChosen({ ...chosen, ...changes });

  return (
    <Stack gap="sm" grow>
      <View style={{ paddingHorizontal: side }}>
        <HistoryFilters filter={filter} onChange={change} />
      </View>
      <TradeList filter={filter} onChange={change} />
    </Stack>
  );
}
