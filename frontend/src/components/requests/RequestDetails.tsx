import type { ReactElement } from 'react';
import type { ShownRequest } from '@/hooks/useRequests';
import { EventTimeline } from '../deliveries/EventTimeline';
import { RequestSchedule } from './RequestSchedule';
import { RequestSummary } from './RequestSummary';

/** A request's fields, schedule and timeline. An admin gets no action in it. */
export function RequestDetails({
  request,
}: {
  request: ShownRequest;
}): ReactElement {
  const { status } = request;
  return (
    <>
      <RequestSummary request={request} />
      {(status === 'approved' || status === 'completed') && (
        <RequestSchedule request={request} />
      )}
      <EventTimeline events={request.events} />
    </>
  );
}
