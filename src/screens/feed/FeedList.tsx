import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StaleNotice } from '../../components/connection/StaleBanner';
import { EventCard } from '../../components/feed';
import {
  Button,
  EmptyState,
  LoadFailure,
  LoadingView,
  PageScroll,
  Text,
  usePageScrollProps,
} from '../../components/ui';
import { usePagedQuery, useServices, useStaleness } from '../../hooks/data';
import { useErrorText } from '../../i18n';
import { readFailureOf } from '../../services/apiError';
import { eventsKey } from '../../services/eventService';
import { space } from '../../theme';
import { feedRowsOf } from '../../utils/feedRows';
import { useFormat } from '../../utils/format';
import { ROW_RECYCLING } from '../../utils/rowRecycling';

export function FeedList({ accountId }: { accountId: string | undefined }) {
  const { t } = useTranslation('feed');
  const format = useFormat();
  const errorText = useErrorText();
  const scrollProps = usePageScrollProps();
  const bannerShown = useStaleness() !== null;
  const { events } = useServices();
  const feed = usePagedQuery({
    queryKey: eventsKey(accountId),
    readPage: (cursor, signal) => events.list({ accountId, cursor }, signal),
    keepOffline: true,
  });
  const rows = useMemo(() => feed.items && feedRowsOf(feed.items, format.dayOf), [feed.items, format]);

  if (!rows) {
    return (
      <PageScroll>
        {feed.error ? (
          <LoadFailure title={t('unavailable')} message={errorText(feed.error)} onRetry={feed.refetch} />
        ) : (
          <LoadingView />
        )}
      </PageScroll>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={rows}
      // The list holds its first visible row in place. With a fixed key at the top, a new day shows too.
      keyExtractor={(row, index) => (index === 0 ? 'top' : row.key)}
      {...ROW_RECYCLING}
      renderItem={({ item }) =>
        item.kind === 'event' ? (
          <EventCard entry={item} />
        ) : (
          <Text variant="label" headingLevel={2} style={styles.day}>
            {format.dayHeading(item.key)}
          </Text>
        )
      }
      onEndReached={feed.error ? undefined : feed.loadMore}
      ListHeaderComponent={
        feed.error && !bannerShown ? (
          <StaleNotice reason={readFailureOf(feed.error)} asOf={feed.readAt} />
        ) : null
      }
      ListEmptyComponent={<EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')} />}
      ListFooterComponent={
        feed.hasMore ? (
          <Button
            variant="ghost"
            size="sm"
            label={t('older')}
            onPress={feed.loadMore}
            busy={feed.loadingMore}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: space.sm, paddingHorizontal: space.xs } });
