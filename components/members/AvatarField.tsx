import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { type Avatar, AVATARS } from '@/domain/member';
import type { MemberFormInput } from '@/domain/memberForm';
import { useAvatarPhotoPicker } from '@/hooks/useAvatarPhotoPicker';

import { MemberAvatar } from './MemberAvatar';

/** A preview of the avatar, the gallery button and the built-in avatars. */
export function AvatarField(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<MemberFormInput>();
  const [name, avatar, photoBase64] = useWatch({ control, name: ['name', 'avatar', 'photoBase64'] });
  const pickPhoto = useAvatarPhotoPicker((base64) => setValue('photoBase64', base64, { shouldDirty: true }));

  function selectAvatar(choice: Avatar): void {
    setValue('avatar', choice, { shouldDirty: true });
    setValue('photoBase64', null, { shouldDirty: true });
  }

  return (
    <>
      <View style={styles.previewRow}>
        <MemberAvatar member={{ name, avatar, photoBase64 }} size={68} hasRing />
        <AppButton variant="pill" icon="images" label={t('members.choosePhoto')} onPress={pickPhoto} />
      </View>
      <View role="radiogroup" aria-label={t('members.avatar')} style={styles.choices}>
        {AVATARS.map((choice) => {
          const isChecked = photoBase64 === null && choice === avatar;
          return (
            <Touchable
              key={choice}
              role="radio"
              aria-checked={isChecked}
              aria-label={t(`members.avatars.${choice}`)}
              onPress={() => selectAvatar(choice)}
              style={styles.choice}
            >
              <MemberAvatar
                member={{ name: '', avatar: choice, photoBase64: null }}
                size={40}
                hasRing={isChecked}
              />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  previewRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.card },
  choices: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, marginHorizontal: -SPACING.xs },
  choice: { width: '16.66%', minWidth: 48, alignItems: 'center' },
});
