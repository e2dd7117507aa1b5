import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { useMarkAsRead, useUnconfirmedReplies } from '@/hooks/useThread';
import type { ShownReport } from '@/types/reports';
import { CallButton } from '../deliveries/CallButton';
import { RefusedCard } from '../outbox/RefusedCard';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { StatusBadge } from '../ui/StatusBadge';
import { Bubble } from './Bubble';
import { CloseReport } from './CloseReport';
import { Conversation } from './Conversation';
import { DidItHelp } from './DidItHelp';
import { LinkedRow } from './LinkedRow';
import { TOPIC_ICONS } from './looks';
import { ReplyCard } from './ReplyCard';
import { ReportStatus } from './ReportStatus';
import { SentScreenshot } from './SentScreenshot';

interface ThreadProps {
  report: ShownReport;
  loadedAt: number;
}

/** A report in the app, for its sender or for the supervisor who answers it. */
export function Thread({ report, loadedAt }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isSender = useSession().user?.id === report.userId;
  const unconfirmed = useUnconfirmedReplies(report, loadedAt);
  useMarkAsRead(report, isSender);
  const { shed, name, phone } = report.sender;

  return (
    <>
      <Card>
        <ListRow
          icon={TOPIC_ICONS[report.topic]}
          title={report.subject}
          subtitle={!isSender && shed ? format.name(shed) : undefined}
          trailing={<ReportStatus status={report.status} />}
        />
        <LinkedRow opens {...report} link={report.link} />
        {report.screenshotKey && (
          <SentScreenshot reportId={report.id} height={isSender ? 160 : 420} />
        )}
        {!isSender && name && <CallButton name={name} phone={phone} />}
      </Card>
      <Conversation report={report} />
      {unconfirmed.map((entry) => (
        <Fragment key={entry.id}>
          <Bubble
            look="own"
            author={t('feedback.thread.you')}
            at={entry.occurredAt}
            message={entry.body.message}
          >
            {entry.state === 'waiting' && <StatusBadge status="waiting" />}
          </Bubble>
          {entry.state === 'refused' && <RefusedCard entry={entry} held={[]} />}
        </Fragment>
      ))}
      {isSender && unconfirmed.length === 0 && <DidItHelp report={report} />}
      <ReplyCard report={report} isSender={isSender} />
      {(!isSender || report.status === 'open') && (
        <CloseReport report={report} />
      )}
    </>
  );
}
