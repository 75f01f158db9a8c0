import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams, useScrollToTop } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SelectedMemberChip } from '@/components/members/MemberChip';
import { openReadingForm } from '@/components/navigation/openReadingForm';
import { TabFrame, TabHeader, useTabContentPadding } from '@/components/navigation/TabScreen';
import { AppButton } from '@/components/ui/AppButton';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RadioList } from '@/components/ui/RadioList';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { READING_KINDS } from '@/domain/measurement';
import { type HistoryItem, useHistory } from '@/hooks/useHistory';
import { useLayout } from '@/hooks/useLayout';

import { HistoryListItem } from './HistoryListItem';

const SIDE_COLUMN_WIDTH = 320;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { selectedMember } = useFamily();
  const { hasTwoColumns, isShort } = useLayout();
  const padding = useTabContentPadding();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  // The filter is a route parameter, so that a link without one shows every reading.
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = READING_KINDS.find((candidate) => candidate === params.kind) ?? null;
  const history = useHistory({ memberId: selectedMember.id, kind });

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [selectedMember.id, kind]);

  const MetricFilter = hasTwoColumns ? RadioList : ChoiceChips;
  const controls = (
    <View style={styles.controls}>
      <TabHeader title={t('common.tabs.history')} control={<SelectedMemberChip />} />
      <MetricFilter
        label={t('readings.metric')}
        choices={[
          { value: null, label: t('history.all') },
          ...READING_KINDS.map((value) => ({ value, label: t(`readings.shortKinds.${value}`) })),
        ]}
        value={kind}
        onChange={(newKind) => router.setParams({ kind: newKind ?? undefined })}
      />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="pulse"
      title={t('history.emptyTitle')}
      message={
        kind === null
          ? t('history.emptyMessage', { name: selectedMember.name })
          : t('history.filteredEmptyMessage', {
              name: selectedMember.name,
              metric: t(`readings.shortKinds.${kind}`),
            })
      }
    >
      <AppButton
        icon="add"
        label={t('readings.addReading')}
        onPress={() => openReadingForm({ kind: kind ?? 'bp' })}
      />
    </EmptyState>
  );
  const loadMoreError = (
    <NoticeCard
      tone="caution"
      icon="alert-circle-outline"
      message={t('history.loadMoreFailed')}
      action={{ label: t('common.retry'), onPress: () => void history.refetch() }}
    />
  );

  return (
    <TabFrame>
      <View style={styles.columns}>
        {hasTwoColumns && (
          <ScrollView style={styles.sideColumn} contentContainerStyle={[padding, styles.sideColumnContent]}>
            {controls}
          </ScrollView>
        )}
        <FlashList
          ref={listRef}
          data={history.data}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={({ item }) => <HistoryListItem item={item} />}
          onEndReached={() => void history.fetchNextPage({ cancelRefetch: false })}
          onEndReachedThreshold={2}
          // A new reading must appear at the top, not above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={padding}
          ListHeaderComponent={hasTwoColumns ? null : controls}
          ListEmptyComponent={
            <View style={styles.fallback}>
              {history.data ? (
                <View style={!isShort && styles.lowered}>{emptyState}</View>
              ) : (
                <QueryFallback query={history} />
              )}
            </View>
          }
          ListFooterComponent={
            history.data && history.isError ? <View style={styles.fallback}>{loadMoreError}</View> : null
          }
        />
      </View>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { flexGrow: 0, width: SIDE_COLUMN_WIDTH },
  sideColumnContent: { paddingRight: SPACING.xs },
  controls: { gap: SPACING.card },
  lowered: { paddingTop: 2 * SPACING.xl },
  fallback: { paddingTop: SPACING.lg },
});
