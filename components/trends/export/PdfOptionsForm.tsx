import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppSwitch } from '@/components/ui/AppSwitch';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormRow } from '@/components/ui/FormRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ReadingKind } from '@/domain/measurement';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';
import type { PdfOptions } from '@/hooks/useReportSharing';

interface PdfOptionsFormProps {
  kind: ReadingKind;
  options: PdfOptions;
  onChange: (options: PdfOptions) => void;
}

export function PdfOptionsForm({ kind, options, onChange }: PdfOptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  return (
    <>
      <ListRow
        title={t('reports.pdfTitle')}
        subtitle={t('reports.pdfDetail')}
        leading={!isCompact && <IconTile icon="document-text" color={palette.metric[kind]} size={42} />}
      />
      <Divider />
      <FormRow label={t('reports.scope')}>
        <ChoiceChips
          label={t('reports.scope')}
          choices={[
            { value: false, label: t(`readings.kinds.${kind}`) },
            { value: true, label: t('reports.allMetrics') },
          ]}
          value={options.includesAllMetrics}
          onChange={(includesAllMetrics) => onChange({ ...options, includesAllMetrics })}
        />
      </FormRow>
      <Divider />
      <FormRow label={t('reports.includeNotes')}>
        <AppSwitch
          label={t('reports.includeNotes')}
          value={options.includesNotes}
          onChange={(includesNotes) => onChange({ ...options, includesNotes })}
        />
      </FormRow>
    </>
  );
}
