import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '#rules/enums';
import { formatPhone } from '#rules/phones';
import { useSession } from '@/hooks/useSession';
import type { ShownReport } from '@/types/reports';
import { Stack } from '../ui/Layout';
import { Bubble } from './Bubble';

/** The report and its replies, with the reader's side on the right. */
export function Conversation({
  report,
}: {
  report: ShownReport;
}): ReactElement {
  const { t } = useTranslation();
  const myId = useSession().user?.id;
  const { sender, userId: senderId } = report;

  const lookOf = (authorId: string | null): 'own' | 'other' =>
    (authorId === senderId) === (myId === senderId) ? 'own' : 'other';
  const nameOf = (
    id: string | null,
    name: string,
    role: Role | null,
  ): string =>
    id === myId
      ? t('feedback.thread.you')
      : [name, role && t(`status.role.${role}`)].filter(Boolean).join(' · ');

  return (
    <Stack>
      <Bubble
        look={lookOf(senderId)}
        author={nameOf(
          senderId,
          sender.name ?? formatPhone(sender.phone),
          sender.role,
        )}
        at={report.createdAt}
        message={report.message}
      />
      {report.replies?.map((reply) => {
        const author = nameOf(
          reply.authorId,
          reply.authorName,
          reply.authorRole,
        );
        return (
          <Bubble
            key={reply.id}
            look={reply.internal ? 'note' : lookOf(reply.authorId)}
            author={
              reply.internal ? t('feedback.thread.noteBy', { author }) : author
            }
            at={reply.createdAt}
            message={reply.message}
          />
        );
      })}
    </Stack>
  );
}
