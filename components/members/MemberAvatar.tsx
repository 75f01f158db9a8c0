import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/constants/icons';
import type { Hue } from '@/constants/palette';
import { RADII } from '@/constants/tokens';
import type { Avatar, Member } from '@/domain/member';
import { useAppTheme } from '@/hooks/useAppTheme';

const AVATAR_DRAWINGS: Record<Avatar, { hue: Hue; icon?: IconName }> = {
  amber: { hue: 'amber' },
  blue: { hue: 'blue' },
  purple: { hue: 'purple' },
  teal: { hue: 'teal' },
  rose: { hue: 'rose' },
  green: { hue: 'green' },
  flower: { hue: 'purple', icon: 'flower' },
  leaf: { hue: 'green', icon: 'leaf' },
  sun: { hue: 'amber', icon: 'sunny' },
  star: { hue: 'blue', icon: 'star' },
  heart: { hue: 'rose', icon: 'heart' },
  smile: { hue: 'teal', icon: 'happy' },
};

interface MemberAvatarProps {
  member: Pick<Member, 'name' | 'avatar' | 'photoBase64'>;
  size: number;
  /** When given, reserves room for a ring, and draws it if `true`. */
  hasRing?: boolean;
}

function AvatarFace({ member, size }: MemberAvatarProps): ReactNode {
  const { hue, icon } = AVATAR_DRAWINGS[member.avatar];
  const { text, fill } = useAppTheme().palette.hue[hue];
  const circle = [styles.circle, { width: size, height: size, backgroundColor: fill }];
  if (member.photoBase64 !== null) {
    return <Image alt="" source={{ uri: `data:image/jpeg;base64,${member.photoBase64}` }} style={circle} />;
  }
  const [initial] = member.name.trim();
  return (
    <View style={circle}>
      {icon !== undefined || initial === undefined ? (
        <AppIcon name={icon ?? 'person'} size={Math.round(size * 0.52)} color={text} />
      ) : (
        <AppText
          maxFontSizeMultiplier={1}
          color={text}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.6, fontWeight: '700' }}
        >
          {initial.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

export function MemberAvatar({ member, size, hasRing }: MemberAvatarProps): ReactNode {
  const { palette } = useAppTheme();
  const ring = [styles.ring, { borderColor: hasRing ? palette.accent : 'transparent' }];
  return (
    <View aria-hidden style={hasRing !== undefined && ring}>
      <AvatarFace member={member} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill },
});
