import { router } from 'expo-router';
import type { FeedbackKind } from '#rules/feedback';
import { sessionStore } from '../session/sessionStore';
import { addToReportDraft, type ReportDraft } from './draft';
import { captureLastScreen, coveringStore } from './lastScreen';

/** Takes a picture of the screen, then opens the form. Close any drawer first. */
export async function openReportForm(
  kind: FeedbackKind,
  filledIn?: Partial<ReportDraft>,
): Promise<void> {
  const userId = sessionStore.get()?.user.id;
  const isSecondTap = coveringStore.get();
  if (!userId || isSecondTap) return;
  await captureLastScreen();
  if (filledIn) await addToReportDraft(userId, kind, filledIn);
  router.navigate(`/feedback/${kind}`);
}
