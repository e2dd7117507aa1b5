import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits';
import { useFormat } from '@/hooks/useFormat';
import type { JobDetail } from '@/hooks/useJob';
import { useToday } from '@/hooks/useToday';
import { Notice } from '../ui/Notice';
import { STATUS_LOOKS } from '../ui/StatusBadge';
import { TrackingNotice } from './TrackingNotice';

const KINDS = {
  early: 'info',
  scheduled: 'info',
  in_progress: 'info',
  delivered: 'success',
  verified: 'success',
  missed: 'trouble',
  locked: 'trouble',
  flagged: 'trouble',
  cancelled: 'trouble',
} as const;

/** What the delivery's state means for the driver, and what to do about it. */
export function JobNotice({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  function stateOf(): keyof typeof KINDS | null {
    if (job.status === 'out_for_delivery') return job.locked ? 'locked' : null;
    if (job.status !== 'scheduled' || job.scheduledDate === today)
      return job.status;
    return job.scheduledDate < today ? 'missed' : 'early';
  }

  const state = stateOf();
  if (!state) return <TrackingNotice deliveryId={job.id} />;
  const advice = t(`proof.state.${state}.advice`, {
    day: format.day(job.scheduledDate, { weekday: true }),
    attempts: LIMITS.codeAttempts,
  });
  return (
    <Notice
      kind={KINDS[state]}
      icon={STATUS_LOOKS[state === 'early' ? 'scheduled' : state].icon}
      title={t(`proof.state.${state}.title`)}
      message={
        state === 'flagged' && job.flagComment
          ? `“${job.flagComment}”\n${advice}`
          : advice
      }
    />
  );
}
