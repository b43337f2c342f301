import { useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { RuleSet, RulesInput, RulesPreview } from '../../../domain/rules';
import type { RulesDraft } from '../../utils/rulesDraft';
import { useEdit, useIsAccountInSight, useServices } from '../data';
import type { DraftControls } from './useRulesDraft';

function needsConfirming(preview: RulesPreview, input: RulesInput, saved: RuleSet | null): boolean {
  const actsAtOnce = preview.wouldClose.length > 0 || preview.wouldLock !== null;
  const cannotTell = preview.dailyLossLimit === null;
  const newFirm = Boolean(input.firm) && input.firm?.programme !== saved?.firm?.programme;
  const commits = Boolean(input.commitMode) && !saved?.commitMode;
  return actsAtOnce || cannotTell || newFirm || commits || preview.deferred.length > 0;
}

/** Every save first asks the engine what it would do, and asks the trader too if that is more than they may expect. */
export function useRulesSave(
  accountId: string,
  saved: RuleSet | null,
  { form, input, baseVersion, continueFrom }: DraftControls,
  onSaved: (version: RuleSet) => void,
) {
  const { rules } = useServices();
  const inSight = useIsAccountInSight(accountId);
  const [question, setQuestion] = useState<RulesPreview | null>(null);

  const edit = useEdit(async (confirmed: boolean) => {
    if (!confirmed) {
      const preview = await rules.preview(accountId, input);
      if (!inSight || needsConfirming(preview, input, saved)) return setQuestion(preview);
    }
    const version = await rules.save(accountId, { ...input, baseVersion });
    setQuestion(null);
    continueFrom(version);
    onSaved(version);
  });

  async function send(confirmed: boolean) {
    const result = await edit.run(confirmed);
    if (result.ok) return;
    for (const [path, code] of Object.entries(result.error.fieldCodes)) {
      setQuestion(null);
      form.setError(path as FieldPath<RulesDraft>, { message: code }, { shouldFocus: true });
    }
  }

  return {
    start: form.handleSubmit(() => send(false), edit.reset),
    /** The preview that the trader is being asked about. */
    question,
    confirm: () => send(true),
    dismiss() {
      setQuestion(null);
      edit.reset();
    },
    busy: edit.busy,
    error: edit.error,
    disabledReason: edit.disabledReason,
  };
}

export type SaveControls = ReturnType<typeof useRulesSave>;
