import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useDebounce } from 'use-debounce';
import { rulesInputSchema, type RulesInput } from '../../../domain/rules';
import { useDisabledReason, useServices } from '../data';

const TYPING_PAUSE_MS = 300;
const RENEW_MS = 3_000;

/** What saving `input` would do, kept up to date. While `outdated`, the answer is about earlier input. */
export function useRulesPreview(accountId: string, input: RulesInput, active: boolean) {
  const { rules } = useServices();
  const online = useDisabledReason() === undefined;
  const text = JSON.stringify(input);
  const [settledText] = useDebounce(text, TYPING_PAUSE_MS);
  const settled: RulesInput = JSON.parse(settledText);
  // The answer moves with the market, so no caller is handed one that another got earlier.
  const caller = useId();
  const { data, error, isPlaceholderData } = useQuery({
    queryKey: ['rulesPreview', caller, accountId, settled],
    queryFn: ({ signal }) => rules.preview(accountId, settled, signal),
    enabled: active && online && rulesInputSchema.safeParse(settled).success,
    placeholderData: keepPreviousData,
    refetchInterval: RENEW_MS,
    gcTime: 0,
  });
  return { preview: data, error, outdated: isPlaceholderData || settledText !== text };
}
