import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { PlainScreen } from '@/components/navigation/PlainScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { FlatCard } from '@/components/ui/FlatCard';
import { PointList } from '@/components/ui/PointList';
import { SPACING } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';

const FEATURES = [
  { key: 'family', icon: 'people', hue: 'teal' },
  { key: 'photo', icon: 'camera', hue: 'blue' },
  { key: 'privacy', icon: 'lock-closed', hue: 'green' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns, isShort } = useLayout();
  const logoSize = isShort ? 64 : 104;
  const points = FEATURES.map(({ key, icon, hue }) => ({
    icon,
    hue,
    title: t(`onboarding.${key}.title`),
    detail: t(`onboarding.${key}.detail`),
  }));
  return (
    <PlainScreen>
      <View style={[styles.layout, hasTwoColumns && styles.twoColumns]}>
        <View style={[styles.introduction, hasTwoColumns && styles.column]}>
          <View style={styles.brand}>
            <Image
              alt=""
              source={require('../../assets/splash-icon.png')}
              style={[styles.logo, { width: logoSize, height: logoSize }]}
            />
            <AppText role="heading" variant="display">
              {t('common.appName')}
            </AppText>
            <AppText isSecondary isCentered>
              {t('onboarding.tagline')}
            </AppText>
          </View>
          <View style={styles.features}>
            <PointList points={points} />
          </View>
        </View>
        <View style={[styles.actions, hasTwoColumns && styles.column]}>
          <FlatCard style={styles.disclaimer}>
            <AppText variant="callout" isSecondary>
              {t('common.disclaimer')}
            </AppText>
          </FlatCard>
          <AppButton label={t('onboarding.start')} onPress={() => router.navigate('/first-member')} />
          <AppButton
            variant="outlined"
            label={t('onboarding.restore')}
            onPress={() => router.navigate('/restore')}
          />
        </View>
      </View>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, gap: SPACING.lg },
  twoColumns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  brand: { alignItems: 'center' },
  logo: { marginBottom: SPACING.card },
  features: { paddingHorizontal: SPACING.card },
  actions: { gap: SPACING.sm },
  disclaimer: { marginBottom: SPACING.sm },
});
