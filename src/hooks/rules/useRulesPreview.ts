import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useDebounce } from 'use-debounce';
import type { z } from 'zod';
import { correctionsSchema } from '../../../domain/firm/schema';
import { rulesInputSchema, type RulesInput, type RulesPreview } from '../../../domain/rules';
import { useDisabledReason, useServices } from '../data';

const TYPING_PAUSE_MS = 300;
const RENEW_MS = 3_000;

interface PreviewRequest<Input> {
  accountId: string;
  input: Input;
  active: boolean;
  schema: z.ZodType;
  ask: (accountId: string, input: Input, signal: AbortSignal) => Promise<RulesPreview>;
}

/** What saving `input` would do, kept up to date. While `outdated`, the answer is about earlier input. */
function usePreview<Input>({ accountId, input, active, schema, ask }: PreviewRequest<Input>) {
  const online = useDisabledReason() === undefined;
  const text = JSON.stringify(input);
  const [settledText] = useDebounce(text, TYPING_PAUSE_MS);
  const settled: Input = JSON.parse(settledText);
  // The answer moves with the market, so no caller is handed one that another got earlier.
  const caller = useId();
  const { data, error, isPlaceholderData } = useQuery({
    queryKey: ['rulesPreview', caller, accountId, settled],
    queryFn: ({ signal }) => ask(accountId, settled, signal),
    enabled: active && online && schema.safeParse(settled).success,
    placeholderData: keepPreviousData,
    refetchInterval: RENEW_MS,
    gcTime: 0,
  });
  return { preview: data, error, outdated: isPlaceholderData || settledText !== text };
}

export const useRulesPreview = (accountId: string, input: RulesInput, active: boolean) =>
  usePreview({ accountId, input, active, schema: rulesInputSchema, ask: useServices().rules.preview });

export const useCorrectionsPreview = (accountId: string, input: z.input<typeof correctionsSchema>) =>
  usePreview({
    accountId,
    input,
    active: true,
    schema: correctionsSchema,
    ask: useServices().accounts.previewCorrections,
  });
