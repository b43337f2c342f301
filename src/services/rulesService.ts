import type { RuleSet, RulesInput, RulesPreview } from '../../domain/rules';
import type { Stores } from '../stores';
import type { Http } from './http';

/** The current rules need no call: they come with the socket's snapshot of the account. */
export function createRulesService(http: Http, stores: Stores) {
  return {
    async save(accountId: string, input: RulesInput): Promise<RuleSet> {
      const saved = await http.put<RuleSet>(`/accounts/${accountId}/rules`, input);
      stores.rules.getState().put(accountId, saved);
      return saved;
    },

    preview: (accountId: string, input: RulesInput, signal?: AbortSignal) =>
      http.post<RulesPreview>(`/accounts/${accountId}/rules/preview`, input, { signal }),
  };
}
