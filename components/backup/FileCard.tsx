import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlatCard } from '@/components/ui/FlatCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAppTheme } from '@/hooks/useAppTheme';

const KILOBYTE = 1000;
const MEGABYTE = 1_000_000;

export function FileCard({ name, byteCount }: { name: string; byteCount: number }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const sizeText =
    byteCount < MEGABYTE
      ? t('backup.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
      : t('backup.megabytes', { size: (byteCount / MEGABYTE).toFixed(1) });
  return (
    <FlatCard hasRows>
      <ListRow
        title={name}
        subtitle={sizeText}
        leading={<IconTile icon="document-lock" color={palette.hue.blue.graphic} size={44} />}
      />
    </FlatCard>
  );
}
