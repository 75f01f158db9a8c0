import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIconButton } from '@/components/ui/AppIconButton';
import { AppText } from '@/components/ui/AppText';
import { FlatCard } from '@/components/ui/FlatCard';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';

interface PagedRowsProps<Item> {
  /** Names the list in the labels of its page buttons. */
  label: string;
  items: Item[];
  pageSize: number;
  renderRow: (item: Item, index: number) => ReactNode;
}

/** A card that renders one page of `items`, however many there are. */
export function PagedRows<Item>({ label, items, pageSize, renderRow }: PagedRowsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [requestedStart, setRequestedStart] = useState(0);
  const start = requestedStart < items.length ? requestedStart : 0;
  const end = Math.min(start + pageSize, items.length);
  return (
    <FlatCard hasRows>
      {items.length > pageSize && (
        <View style={styles.pager}>
          <View style={styles.button}>
            {start > 0 && (
              <AppIconButton
                isTinted
                icon="chevron-back"
                label={t('csv.preview.previousPage', { list: label })}
                onPress={() => setRequestedStart(start - pageSize)}
              />
            )}
          </View>
          <AppText
            accessibilityLiveRegion="polite"
            variant="callout"
            isSecondary
            isCentered
            style={styles.position}
          >
            {t('csv.preview.page', { first: start + 1, last: end, total: items.length })}
          </AppText>
          <View style={styles.button}>
            {end < items.length && (
              <AppIconButton
                isTinted
                icon="chevron-forward"
                label={t('csv.preview.nextPage', { list: label })}
                onPress={() => setRequestedStart(end)}
              />
            )}
          </View>
        </View>
      )}
      {items.slice(start, end).map((item, index) => renderRow(item, start + index))}
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm, paddingVertical: 2 },
  button: { width: MIN_TOUCH_SIZE },
  position: { flex: 1 },
});
