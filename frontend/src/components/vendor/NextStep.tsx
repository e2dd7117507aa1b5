import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdvance } from '@/hooks/useAdvance';
import type { JobDetail } from '@/hooks/useJob';
import { useToday } from '@/hooks/useToday';
import { CallButton } from '../deliveries/CallButton';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { StartButton } from './StartButton';

/** Each step's button takes the last one's place, and a status cannot be undone. */
const DOUBLE_TAP_MS = 700;

/** The delivery's one primary action. */
export function NextStep({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();

  if (job.status === 'scheduled' && job.scheduledDate === today)
    return <StartButton delivery={job} />;
  if (job.status === 'in_progress') return <DepartButton job={job} />;
  if (job.locked && job.supervisor) return <CallButton {...job.supervisor} />;
  if (job.status === 'out_for_delivery')
    return (
      <Button
        icon="camera-outline"
        label={t('proof.step.deliver')}
        onPress={() => router.navigate(`/delivered/${job.id}`)}
      />
    );
  return (
    <Button
      icon="format-list-bulleted"
      label={t('proof.step.toList')}
      onPress={() => router.dismissTo('/vendor/deliveries')}
    />
  );
}

function DepartButton({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const advance = useAdvance(job);
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <ErrorNotice error={advance.error} />
      <Button
        icon="truck-fast-outline"
        label={t('proof.step.depart')}
        disabled={!isArmed}
        busy={advance.isRunning}
        onPress={() => void advance.run('out_for_delivery')}
      />
    </>
  );
}
