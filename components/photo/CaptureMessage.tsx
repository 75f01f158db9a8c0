import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';

import { CaptureLayout } from './CaptureLayout';

const MAX_MESSAGE_WIDTH = 440;

interface CaptureMessageProps {
  icon: IconName;
  color: string;
  title: string;
  /** The buttons, with the main one first. */
  actions: ReactNode;
  onClose: () => void;
}

/** A step of the photo flow that explains something and offers what to do next. */
export function CaptureMessage({
  icon,
  color,
  title,
  actions,
  onClose,
  children,
}: PropsWithChildren<CaptureMessageProps>): ReactNode {
  const { isShort } = useLayout();
  return (
    <CaptureLayout onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.message}>
          {!isShort && <IconTile icon={icon} color={color} size={96} />}
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {children}
        </View>
        <View style={styles.actions}>{actions}</View>
      </ScrollView>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_MESSAGE_WIDTH,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.card,
  },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  actions: { gap: SPACING.sm },
});
