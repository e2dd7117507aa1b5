import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { DirectoryKind } from '#rules/directory';
import { useFormat } from '@/hooks/useFormat';
import { type ImportCounts, useImport } from '@/hooks/office/useImport';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Row, Stack } from '../../ui/Layout';
import { Loading } from '../../ui/Loading';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { OfficePage } from '../OfficePage';
import { ImportErrors } from './ImportErrors';

export function ImportPage({ kind }: { kind: DirectoryKind }): ReactElement {
  const { t } = useOfficeTranslation();
  const sheet = useImport(kind);
  const { counts, isSaved, isBusy } = sheet;
  const showList = (): void => router.replace(`/office/${kind}`);
  const canSave = counts && !isSaved && counts.created + counts.updated > 0;
  const outcome = isSaved ? 'saved' : canSave ? 'preview' : 'nothingNew';

  return (
    <OfficePage
      title={t('directory.import.title', { kind: t(`shell.section.${kind}`) })}
      onBack={showList}
    >
      <Card>
        <Text>{t(`directory.import.columns.${kind}`)}</Text>
        <Text>{t('directory.import.rules')}</Text>
        <Row wrap>
          <Button
            variant="secondary"
            icon="download"
            label={t('directory.import.template')}
            onPress={sheet.downloadTemplate}
          />
          <Button
            variant={counts ? 'secondary' : 'primary'}
            icon="file-upload-outline"
            label={t('directory.import.choose')}
            disabled={isBusy}
            onPress={() => void sheet.chooseFile()}
          />
        </Row>
      </Card>
      <ErrorNotice error={sheet.error} />
      {sheet.fileName && (
        <Card title={sheet.fileName}>
          {isBusy && !counts && <Loading />}
          {sheet.rowErrors.length > 0 && (
            <ImportErrors errors={sheet.rowErrors} />
          )}
          {counts && (
            <>
              <Notice
                kind={isSaved ? 'success' : 'info'}
                message={t(`directory.import.${outcome}`)}
              />
              <Counts counts={counts} />
              <Row>
                {canSave ? (
                  <Button
                    icon="check"
                    label={t('directory.import.save')}
                    busy={isBusy}
                    onPress={() => void sheet.save()}
                  />
                ) : (
                  <Button
                    label={t('directory.import.showList')}
                    onPress={showList}
                  />
                )}
              </Row>
            </>
          )}
        </Card>
      )}
    </OfficePage>
  );
}

function Counts({ counts }: { counts: ImportCounts }): ReactElement {
  const { t } = useOfficeTranslation();
  const format = useFormat();
  return (
    <>
      <Row role="list" align="flex-start">
        {(['created', 'updated', 'unchanged'] as const).map((outcome) => (
          <Stack key={outcome} role="listitem" grow gap="xs">
            <Text variant="caption">{t(`directory.import.${outcome}`)}</Text>
            <Text variant="figure">{format.number(counts[outcome])}</Text>
          </Stack>
        ))}
      </Row>
      {counts.ignoredColumns && (
        <Notice
          kind="warning"
          message={t('directory.import.ignored', {
            columns: counts.ignoredColumns.join(', '),
          })}
        />
      )}
    </>
  );
}
