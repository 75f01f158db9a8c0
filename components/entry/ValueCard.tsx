import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { METRIC_ICONS } from '@/constants/icons';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import type { ReadingKind } from '@/domain/measurement';
import { hasPhotoValues } from '@/domain/readingForm';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';
import { useFormSelector } from '@/hooks/useReadingForm';

import { BodyFields } from './BodyFields';
import { GlucoseFields } from './GlucoseFields';
import { LipidFields } from './LipidFields';
import { PressureFields } from './PressureFields';

const FIELDS_BY_KIND: Record<ReadingKind, ComponentType<{ autoFocus: boolean }>> = {
  bp: PressureFields,
  glucose: GlucoseFields,
  lipid: LipidFields,
  body: BodyFields,
};

interface ValueCardProps {
  kind: ReadingKind;
  /** Opens the keypad on the first field. Lipids have none: any of their values may be the only one. */
  autoFocus: boolean;
  /** Leave it out where a photo cannot fill the form. */
  onOpenCamera?: () => void;
}

function CardHeader({ kind, onOpenCamera }: Omit<ValueCardProps, 'autoFocus'>): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  const isFromPhoto = useFormSelector(hasPhotoValues);

  if (onOpenCamera && isFromPhoto) {
    return (
      <View style={styles.header}>
        <AppIcon name="scan" size={18} color={palette.primary} />
        <AppText role="alert" variant="captionStrong" color={palette.primary} style={styles.photoMessage}>
          {t('photo.filled')}
        </AppText>
        <View style={styles.retake}>
          <AppIconButton
            icon="camera-outline"
            label={t('photo.retake')}
            color={palette.secondaryText}
            onPress={onOpenCamera}
          />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.header, isCompact && styles.wrapping]}>
      <View style={styles.title}>
        <AppIcon name={METRIC_ICONS[kind]} size={18} color={palette.metric[kind]} />
        <SectionLabel>{t(`readings.kinds.${kind}`)}</SectionLabel>
      </View>
      {onOpenCamera && (
        <AppButton variant="pill" icon="camera" label={t('readings.fromPhoto')} onPress={onOpenCamera} />
      )}
    </View>
  );
}

/** The number fields of one metric, with their live status. */
export function ValueCard({ kind, autoFocus, onOpenCamera }: ValueCardProps): ReactNode {
  const Fields = FIELDS_BY_KIND[kind];
  return (
    <GradientCard style={styles.card}>
      <CardHeader kind={kind} onOpenCamera={onOpenCamera} />
      <Fields autoFocus={autoFocus} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  title: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 6 },
  photoMessage: { flex: 1 },
  retake: { marginRight: -10 },
});
