import { useTranslation } from 'react-i18next';
import type { Rules } from '../../../domain/rules';
import { RULE_TOPICS, type RuleTopic } from '../../utils/rulesDraft';
import { Badge, Row, Stack, Text } from '../ui';
import { useRuleWording } from './useRuleWording';

interface RuleChangesProps {
  accountId: string;
  /** Undefined if the account had no rules. */
  before: Rules | undefined;
  after: Rules;
  /** Topics that the trader has edited as well. */
  contested?: RuleTopic[];
}

export function RuleChanges({ accountId, before, after, contested }: RuleChangesProps) {
  const { t } = useTranslation('rules');
  const { wordRules } = useRuleWording(accountId);
  const [was, is] = [before && wordRules(before), wordRules(after)];
  const only = (phrases: string[] = [], others: string[] = []) =>
    phrases.filter((phrase) => !others.includes(phrase)).join('; ') || t('off');

  return RULE_TOPICS.map((topic) => {
    const [from, to] = [only(was?.[topic], is[topic]), only(is[topic], was?.[topic])];
    if (from === to) return null;
    return (
      <Stack key={topic} gap="xxs">
        <Row wrap justify="space-between">
          <Text variant="caption" tone="neutral">
            {t(`topic.${topic}`)}
          </Text>
          {contested?.includes(topic) && <Badge tone="warning" label={t('conflict.contested')} />}
        </Row>
        <Text variant="strong">
          <Text tone="neutral">{from}</Text>
          {topic === 'firm' ? '\n' : ' '}→ {to}
        </Text>
      </Stack>
    );
  });
}
