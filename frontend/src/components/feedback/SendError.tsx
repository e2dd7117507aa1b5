import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorDetails } from '@/services/api/errors';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';

/** Why a report or its picture was not taken. */
export function SendError({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { code, fields } = (error ?? {}) as Partial<ErrorDetails>;
  if (code === 'too_often')
    return <Notice kind="trouble" message={t('feedback.form.tooOften')} />;
  if (fields?.file)
    return <Notice kind="trouble" message={t('feedback.picture.notOne')} />;
  return <ErrorNotice error={error} reportable={false} />;
}
