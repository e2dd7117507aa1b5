import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '#rules/enums';
import type { FieldProblems } from '#rules/errors';
import { type FeedbackKind, reportProblems, type Topic } from '#rules/feedback';
import { APP_VERSION } from '@/services/feedback/diagnostics';
import {
  BLANK_REPORT,
  draftNameOf,
  type ReportDraft,
  returnToDraft,
} from '@/services/feedback/draft';
import { lastScreenStore } from '@/services/feedback/lastScreen';
import type { Entry } from '@/services/outbox/items';
import { enqueue } from '@/services/outbox/outbox';
import type { Diagnostics } from '@/types/reports';
import { useDiagnostics } from './useDiagnostics';
import { type Draft, useDraft } from './useDraft';
import { useLanguage } from './useLanguage';
import { useOutboxEntry } from './useOutbox';
import { useSession } from './useSession';

export interface ReportFormState {
  draft: Draft<ReportDraft>;
  diagnostics: Diagnostics | undefined;
  problems: FieldProblems;
  error: unknown;
  chooseTopic: (topic: Topic) => void;
  /** Returns false if a field needs correcting first. */
  send: () => boolean;
  /** True from when the outbox has the report. */
  isHandedOver: boolean;
  entry: Entry | undefined;
}

export function useReportForm(kind: FeedbackKind): ReportFormState {
  const { t } = useTranslation();
  const language = useLanguage();
  const userId = useSession().user?.id;
  const draft = useDraft(draftNameOf(kind), BLANK_REPORT);
  const { file, error: cause, hasDiagnostics, ...fields } = draft.value;
  const diagnostics = useDiagnostics(kind === 'bug' && hasDiagnostics, cause);
  const [wasTried, setWasTried] = useState(false);
  const [error, setError] = useState<unknown>();
  const [entryId, setEntryId] = useState<string>();
  const entry = useOutboxEntry(entryId);
  const isTaken = useRef(false);

  useEffect(() => () => lastScreenStore.set(undefined), []);

  useEffect(() => {
    if (!userId || entry?.kind !== 'feedback' || entry.state !== 'refused')
      return;
    void returnToDraft(userId, entry)
      .catch(() => undefined)
      .then(() => {
        isTaken.current = false;
        setError(entry.error);
        setEntryId(undefined);
      });
  }, [userId, entry]);

  /** A topic's words replace those of the last topic, never the user's own. */
  function chooseTopic(topic: Topic): void {
    const wordsFor = (part: 'subject' | 'message'): string => {
      const isOwn =
        fields[part].trim() !== '' &&
        LANGUAGES.every(
          (lng) =>
            fields[part] !==
            t(`feedback.topic.${fields.topic ?? topic}.${part}`, { lng }),
        );
      return isOwn ? fields[part] : t(`feedback.topic.${topic}.${part}`);
    };
    draft.update({
      topic,
      subject: wordsFor('subject'),
      message: wordsFor('message'),
    });
  }

  const problems = reportProblems(fields);

  function send(): boolean {
    setWasTried(true);
    if (problems.subject || problems.message) return false;
    if (isTaken.current) return true;
    isTaken.current = true;
    setError(undefined);
    const body = { ...fields, kind, language, diagnostics };
    enqueue({
      kind: 'feedback',
      body: { ...body, appVersion: APP_VERSION },
      file,
    }).then(
      (id) => {
        setEntryId(id);
        draft.clear();
      },
      (failure: unknown) => {
        isTaken.current = false;
        setError(failure);
      },
    );
    return true;
  }

  return {
    draft,
    diagnostics,
    problems: wasTried ? problems : {},
    error,
    chooseTopic,
    send,
    isHandedOver: entryId !== undefined,
    entry,
  };
}
