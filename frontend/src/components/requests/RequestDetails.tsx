import type { ReactElement } from 'react';
import type { ShownRequest } from '@/hooks/useRequests';
import { EventTimeline } from '../deliveries/EventTimeline';
import { RequestSchedule } from './RequestSchedule';
import { RequestSummary } from './RequestSummary';

interface RequestDetailsProps {
  request: ShownRequest;
  /** In place of opening the phone's delivery screen. */
  onOpenDelivery?: (id: string) => void;
}

/** A request's fields, schedule and timeline. An admin gets no action in it. */
export function RequestDetails({
  request,
  onOpenDelivery,
}: RequestDetailsProps): ReactElement {
  const { status } = request;
  return (
    <>
      <RequestSummary request={request} />
      {(status === 'approved' || status === 'completed') && (
        <RequestSchedule request={request} onOpenDelivery={onOpenDelivery} />
      )}
      <EventTimeline events={request.events} />
    </>
  );
}
