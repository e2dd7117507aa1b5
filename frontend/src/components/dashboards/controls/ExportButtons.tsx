import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { Exports } from '@/hooks/useExports';

const BUTTONS = [
  { kind: 'pdf', icon: 'file-chart-outline', variant: 'primary' },
  { kind: 'xlsx', icon: 'file-excel-outline', variant: 'secondary' },
  { kind: 'csv', icon: 'file-delimited-outline', variant: 'secondary' },
] as const;

export function ExportButtons({ files }: { files: Exports }): ReactElement {
  const { t } = useTranslation();
  const isAnyBusy = BUTTONS.some(({ kind }) => files.isBusy(kind));
  return (
    <>
      {BUTTONS.map(({ kind, ...look }) => (
        <Button
          key={kind}
          {...look}
          label={t(`analytics.export.${kind}`)}
          busy={files.isBusy(kind)}
          disabled={isAnyBusy}
          onPress={() => files.start(kind)}
        />
      ))}
    </>
  );
}
