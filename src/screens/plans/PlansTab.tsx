import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { isOpenPlan, type ExitPlan } from '../../../domain/plans/schema';
import { IdlePlansNotice, PlanCard } from '../../components/plans';
import {
  Button,
  EmptyState,
  LoadingView,
  Notice,
  PageScroll,
  Stack,
  Text,
  usePageScrollProps,
} from '../../components/ui';
import { useDisabledReason } from '../../hooks/data';
import { useAccountPlans } from '../../hooks/plans/useAccountPlans';
import { useErrorText } from '../../i18n';
import { space } from '../../theme';
import { PlansUnavailable } from './PlansUnavailable';

const GROUPS = ['attached', 'pending', 'past'] as const;

const sectionsOf = (plans: ExitPlan[]) =>
  GROUPS.map((key) => ({
    key,
    data: plans.filter((plan) => (isOpenPlan(plan) ? plan.status : 'past') === key),
  })).filter(({ data }) => data.length > 0);

export function PlansTab({ accountId }: { accountId: string }) {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  const errorText = useErrorText();
  const scrollProps = usePageScrollProps();
  const disabledReason = useDisabledReason();
  const { plans, listed, error, hasMore, loadingMore, loadMore, refetch } = useAccountPlans(accountId);

  const newPlan = {
    label: t('tab.new'),
    icon: Plus,
    disabled: disabledReason !== undefined,
    onPress: () => navigation.navigate('PlanBuilder', { accountId }),
  };
  const whyDisabled = disabledReason ? (
    <Text variant="caption" align="center">
      {disabledReason}
    </Text>
  ) : null;

  if (plans.length === 0) {
    const unlisted = error ? <PlansUnavailable error={error} onRetry={refetch} /> : <LoadingView />;
    return (
      <PageScroll>
        <IdlePlansNotice accountId={accountId} />
        {listed ? (
          <EmptyState
            icon={Route}
            title={t('tab.emptyTitle')}
            message={t('tab.emptyMessage')}
            action={newPlan}
          />
        ) : (
          unlisted
        )}
        {listed && whyDisabled}
      </PageScroll>
    );
  }

  return (
    <SectionList
      {...scrollProps}
      sections={sectionsOf(plans)}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      renderItem={({ item }) => <PlanCard plan={item} />}
      renderSectionHeader={({ section }) => (
        <Text variant="label" headingLevel={2} style={styles.group}>
          {t(`tab.${section.key}`)}
        </Text>
      )}
      ListHeaderComponent={
        <Stack>
          <IdlePlansNotice accountId={accountId} />
          <Button size="sm" {...newPlan} />
          {whyDisabled}
        </Stack>
      }
      ListFooterComponent={
        <Stack>
          {!listed && !error && <LoadingView />}
          {error && !disabledReason && (
            <Notice
              tone="warning"
              title={t('tab.pastUnavailable')}
              message={errorText(error)}
              action={{ label: t('common:retry'), onPress: refetch }}
            />
          )}
          {hasMore && (
            <Button variant="ghost" size="sm" label={t('tab.older')} busy={loadingMore} onPress={loadMore} />
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: space.lg, paddingBottom: space.sm, paddingHorizontal: space.xs },
});
