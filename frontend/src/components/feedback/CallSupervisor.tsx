import type { ReactElement } from 'react';
import { useOwnShed } from '@/hooks/useOwnShed';
import { CallButton } from '../deliveries/CallButton';

export function CallSupervisor(): ReactElement | null {
  const { data: shed } = useOwnShed();
  return shed ? <CallButton {...shed.supervisor} /> : null;
}
