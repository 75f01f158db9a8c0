import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIconButton } from '@/components/ui/AppIconButton';
import { AppText } from '@/components/ui/AppText';
import { MAX_CONTENT_WIDTH, MAX_FORM_WIDTH, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { closeScreen } from './closeScreen';

interface SubScreenProps {
  title: string;
  /** A form closes with a cross; any other screen goes back with a chevron. */
  isForm?: boolean;
  /** Allows the width that `Columns` needs. Otherwise the content is one bounded column. */
  isWide?: boolean;
  /** The one control to the right of the title. */
  control?: ReactNode;
  /** The main buttons, which stay above the keyboard. */
  footer?: ReactNode;
}

/** A screen above the tabs: a header, scrolling content that avoids the keyboard, and a footer. */
export function SubScreen({
  title,
  isForm = false,
  isWide = false,
  control,
  footer,
  children,
}: PropsWithChildren<SubScreenProps>): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useAppTheme().palette.background;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const column = [styles.column, { maxWidth: isWide ? MAX_CONTENT_WIDTH : MAX_FORM_WIDTH }];
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.screen, safeArea, { backgroundColor }]}>
      <View style={[column, styles.header]}>
        <AppIconButton
          icon={isForm ? 'close' : 'chevron-back'}
          label={t(isForm ? 'common.close' : 'common.back')}
          onPress={closeScreen}
        />
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.15} style={styles.title}>
          {title}
        </AppText>
        {control}
      </View>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.md}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          column,
          styles.content,
          !footer && { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom, backgroundColor }}
        >
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.column, styles.footer]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { alignSelf: 'center', width: '100%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, marginRight: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.card, padding: SPACING.md, paddingTop: SPACING.xs },
  footer: { maxWidth: MAX_FORM_WIDTH, gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
