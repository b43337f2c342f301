import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { rulesInputSchema, type RuleSet, type RulesInput } from '../../../domain/rules';
import { useFormat } from '../../utils/format';
import {
  changedTopics,
  draftOf,
  inputOf,
  newStartBalance,
  rebased,
  unsavedTopics,
  withProgramme,
  withRulesOf,
  type RulesDraft,
} from '../../utils/rulesDraft';
import { useAccount } from '../data';

const draftSchema = z.preprocess((draft: RulesDraft) => inputOf(draft), rulesInputSchema);

/**
 * The rules form. Its default values are the version that the typing started from. It follows a newer version by
 * itself while that loses nothing, and otherwise reports a conflict for the trader to settle.
 */
export function useRulesDraft(accountId: string, saved: RuleSet | null, firstProgramme?: string) {
  const format = useFormat();
  const { kind, startBalance = null } =
    useAccount(accountId, (account) => ({ kind: account.kind, startBalance: account.startBalance })) ?? {};
  const latest = draftOf(saved, startBalance, format);

  const form = useForm<RulesDraft>({
    defaultValues: latest,
    resolver: zodResolver(draftSchema, undefined, { raw: true }),
    mode: 'onTouched',
  });
  // Both are typed as partial, but every reset gives the form a whole draft.
  const draft = useWatch({ control: form.control }) as RulesDraft;
  const base = form.formState.defaultValues as RulesDraft;

  const fill = (values: RulesDraft) => form.reset(values, { keepDefaultValues: true });
  const chooseProgramme = (programme: string) =>
    fill(withProgramme(form.getValues(), programme, kind, format));

  function moveOnto(next: RulesDraft) {
    const values = rebased(base, form.getValues(), next);
    form.reset(next);
    fill(values);
  }

  const mine = unsavedTopics(base, draft, latest);
  const inConflict = mine.length > 0 && changedTopics(base, latest).length > 0;
  const canFollow =
    !inConflict && (base.version !== latest.version || base.startBalance !== latest.startBalance);

  const follow = useEffectEvent(() => moveOnto(latest));
  useEffect(() => {
    if (canFollow) follow();
  }, [canFollow, latest.version, latest.startBalance]);

  const startFrom = useEffectEvent((programme: string) => saved ?? chooseProgramme(programme));
  useEffect(() => {
    if (firstProgramme) startFrom(firstProgramme);
  }, [firstProgramme]);

  const input: RulesInput = { ...inputOf(draft), startBalance: newStartBalance(base, draft) };
  return {
    form,
    input,
    baseVersion: base.version,
    dirty: changedTopics(base, draft).length > 0 || input.startBalance !== null,
    conflict: inConflict ? { mine, before: draftSchema.safeParse(base).data } : null,
    chooseProgramme,
    copyFrom: (other: RuleSet) => fill(withRulesOf(form.getValues(), other, kind, format)),
    discard: () => form.reset(latest),
    /** Carries on from this version, keeping the edits that it lacks. */
    continueFrom: (version: RuleSet) => moveOnto(draftOf(version, startBalance, format)),
  };
}

export type DraftControls = ReturnType<typeof useRulesDraft>;
