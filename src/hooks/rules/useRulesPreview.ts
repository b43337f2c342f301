import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { rulesInputSchema, type RulesInput } from '../../../domain/rules';
import { useDisabledReason, useServices } from '../data';

const TYPING_PAUSE_MS = 300;
/** What would close moves with the market. */
const RENEW_MS = 3_000;

function usePreviewQuery(accountId: string) {
  const { rules } = useServices();
  return (input: RulesInput) =>
    queryOptions({
      queryKey: ['rulesPreview', accountId, input],
      queryFn: () => rules.preview(accountId, input),
      gcTime: 0,
    });
}

/** Asks afresh what a save would do. */
export function useFetchPreview(accountId: string) {
  const queryClient = useQueryClient();
  const queryOf = usePreviewQuery(accountId);
  return (input: RulesInput) => queryClient.fetchQuery(queryOf(input));
}

/** What saving `input` would do, kept up to date. While `outdated`, the answer is about earlier input. */
export function useRulesPreview(accountId: string, input: RulesInput, active: boolean) {
  const online = useDisabledReason() === undefined;
  const text = JSON.stringify(input);
  const [settledText] = useDebounce(text, TYPING_PAUSE_MS);
  const settled: RulesInput = JSON.parse(settledText);
  const { data, error, isPlaceholderData } = useQuery({
    ...usePreviewQuery(accountId)(settled),
    enabled: active && online && rulesInputSchema.safeParse(settled).success,
    placeholderData: keepPreviousData,
    refetchInterval: RENEW_MS,
  });
  return { preview: data, error, outdated: isPlaceholderData || settledText !== text };
}
