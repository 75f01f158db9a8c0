import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/ui/AppDialog';

import { closeScreen } from './closeScreen';

interface FormExitGuardProps {
  /** Leaving by the close button, Android back or a swipe asks before it discards the input. */
  hasChanges: boolean;
  /** Closes the screen once, without asking. */
  isFinished: boolean;
}

export function FormExitGuard({ hasChanges, isFinished }: FormExitGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  if (blockedAction === null) return null;
  const keepEditing = (): void => setBlockedAction(null);
  const discardChanges = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <AppDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      onDismiss={keepEditing}
      actions={[
        { label: t('common.keepEditing'), onPress: keepEditing },
        { label: t('common.discard'), onPress: discardChanges, isDestructive: true },
      ]}
    />
  );
}
