import type { Account } from '../../domain/account';
import { presetOf, rulesOfPreset } from '../../domain/firm/presets';
import { DEFAULT_MARGIN_PCT, type FirmRules } from '../../domain/firm/schema';
import type { Rules, RuleSet, RulesInput } from '../../domain/rules';
import { DEFAULT_RESET } from '../../domain/tradingDay';
import { readTypedNumber } from '../../domain/typedNumber';
import type { Format } from './format';

/** Beside a preset's id, the two other answers to "which firm?". */
export const NO_FIRM = 'none';
export const OTHER_FIRM = 'other';

/** Fields that only make sense together, and so are compared and merged as one. */
export const TOPIC_FIELDS = {
  dailyLoss: ['dailyLossLimit', 'dailyLossMode'],
  dailyProfit: ['dailyProfitTarget'],
  perTrade: ['perTradeMax', 'perTradeMode'],
  streak: ['streakCount'],
  cooldown: ['cooldownMinutes'],
  reset: ['dayResetTime', 'timezone'],
  firm: ['firm'],
  backstop: ['backstop'],
  commitMode: ['commitMode'],
} as const satisfies Record<string, (keyof Rules)[]>;

export type RuleTopic = keyof typeof TOPIC_FIELDS;
export const RULE_TOPICS = Object.keys(TOPIC_FIELDS) as RuleTopic[];

const firmDraftOf = (firm: FirmRules | null | undefined, { typed }: Format) => ({
  on: Boolean(firm),
  programme: firm?.programme ?? null,
  daily: {
    pct: typed(firm?.daily?.pct),
    base: firm?.daily?.base ?? 'initial',
    anchor: firm?.daily?.anchor ?? 'higher',
  },
  overall: {
    pct: typed(firm?.overall?.pct),
    trail: firm?.overall?.trail ?? 'none',
    base: firm?.overall?.base ?? 'initial',
    stopsAtInitial: firm?.overall?.stopsAtInitial ?? false,
    peak: typed(firm?.overall?.peak),
  },
  targetPct: typed(firm?.targetPct),
  marginPct: typed(firm?.marginPct ?? DEFAULT_MARGIN_PCT),
});

/** What the trader last asked for. Editing that, and not what commit mode let through, keeps the rest waiting. */
export const wantedRules = (saved: RuleSet): Rules => saved.pending?.rules ?? saved;

/** A rule set as the editor's fields hold it. */
export function draftOf(saved: RuleSet | null, startBalance: string | null, format: Format) {
  const rules = saved && wantedRules(saved);
  const { typed } = format;
  return {
    dailyLossLimit: typed(rules?.dailyLossLimit),
    dailyLossMode: rules?.dailyLossMode ?? 'money',
    dailyProfitTarget: typed(rules?.dailyProfitTarget),
    perTradeMax: typed(rules?.perTradeMax),
    perTradeMode: rules?.perTradeMode ?? 'money',
    streakCount: typed(rules?.streakCount),
    cooldownMinutes: typed(rules?.cooldownMinutes ?? 30),
    dayResetTime: (rules ?? DEFAULT_RESET).dayResetTime,
    timezone: (rules ?? DEFAULT_RESET).timezone,
    firm: firmDraftOf(rules?.firm, format),
    backstop: rules?.backstop ?? false,
    commitMode: rules?.commitMode ?? false,
    startBalance: typed(startBalance),
    version: saved?.version ?? 0,
  };
}
export type RulesDraft = ReturnType<typeof draftOf>;

export const isBlank = (text: string) => text.trim() === '';

/** Numbers go to the server as they were typed, so that both sides read the same text in the same way. */
export function inputOf({ firm: { on, ...firm }, startBalance, version, ...own }: RulesDraft) {
  const unlessBlank = <Rule extends { pct: string }>(rule: Rule) => (isBlank(rule.pct) ? null : rule);
  return {
    ...own,
    firm: on ? { ...firm, daily: unlessBlank(firm.daily), overall: unlessBlank(firm.overall) } : null,
    startBalance: on && !isBlank(startBalance) ? startBalance : null,
  } satisfies RulesInput;
}

/** The same for ` 1,50 ` and `1.5`. */
const meaningOf = (value: unknown) =>
  JSON.stringify(value, (_key, part: unknown) => {
    if (typeof part !== 'string') return part;
    const read = readTypedNumber(part, 'price');
    return 'value' in read ? read.value.toNumber() : part.trim();
  });

export function changedTopics(from: RulesDraft, to: RulesDraft): RuleTopic[] {
  const [before, after] = [inputOf(from), inputOf(to)];
  return RULE_TOPICS.filter((topic) =>
    TOPIC_FIELDS[topic].some((field) => meaningOf(before[field]) !== meaningOf(after[field])),
  );
}

/** The starting balance belongs to the account, and a save that left it alone must not undo a correction. */
export function newStartBalance(base: RulesDraft, draft: RulesDraft): string | null {
  const { startBalance } = inputOf(draft);
  return meaningOf(startBalance) === meaningOf(base.startBalance) ? null : startBalance;
}

/** What was edited since `base` and is not in `latest`. */
export function unsavedTopics(base: RulesDraft, draft: RulesDraft, latest: RulesDraft): RuleTopic[] {
  const missing = changedTopics(latest, draft);
  return changedTopics(base, draft).filter((topic) => missing.includes(topic));
}

/** `latest`, with the unsaved edits on top. */
export function rebased(base: RulesDraft, draft: RulesDraft, latest: RulesDraft): RulesDraft {
  const edited = unsavedTopics(base, draft, latest).flatMap((topic) => TOPIC_FIELDS[topic]);
  return {
    ...latest,
    ...Object.fromEntries(edited.map((field) => [field, draft[field]])),
    startBalance: newStartBalance(base, draft) ?? latest.startBalance,
  };
}

type Kind = Account['kind'] | undefined;

/** A peak is the account's own, and a funded account has no target left to reach. */
const fittedFirm = (firm: RulesDraft['firm'], draft: RulesDraft, kind: Kind) => ({
  ...firm,
  overall: { ...firm.overall, peak: draft.firm.overall.peak },
  targetPct: kind === 'funded' ? '' : firm.targetPct,
});

/** A daily limit that the trader chose stays. One that is empty, or came with the last preset, follows this one. */
export function withProgramme(draft: RulesDraft, programme: string, kind: Kind, format: Format): RulesDraft {
  if (programme === NO_FIRM) return { ...draft, firm: { ...draft.firm, on: false } };
  const preset = presetOf(programme);
  if (!preset) return { ...draft, firm: { ...draft.firm, on: true, programme: null } };

  const { firm, dailyLossLimit, dailyLossMode, ...reset } = rulesOfPreset(preset);
  const lastPreset = presetOf(draft.firm.programme);
  const cameWithPreset =
    lastPreset &&
    draft.dailyLossMode === 'pct' &&
    meaningOf(draft.dailyLossLimit) === meaningOf(rulesOfPreset(lastPreset).dailyLossLimit);
  const follows = isBlank(draft.dailyLossLimit) || cameWithPreset;
  return {
    ...draft,
    ...reset,
    ...(follows && { dailyLossLimit: format.typed(dailyLossLimit), dailyLossMode }),
    firm: fittedFirm(firmDraftOf(firm, format), draft, kind),
  };
}

/** Copying from an account that has no firm never takes this one's floors away, nor the reset that they need. */
export function withRulesOf(draft: RulesDraft, other: RuleSet, kind: Kind, format: Format): RulesDraft {
  const { firm, startBalance, version, ...copied } = draftOf({ ...other, pending: null }, null, format);
  if (draft.firm.on && !firm.on) {
    return { ...draft, ...copied, dayResetTime: draft.dayResetTime, timezone: draft.timezone };
  }
  return { ...draft, ...copied, firm: fittedFirm(firm, draft, kind) };
}
