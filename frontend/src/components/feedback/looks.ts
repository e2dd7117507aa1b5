import type { FeedbackStatus, Severity, Topic } from '#rules/feedback';
import { type Tint, tints } from '@/styles/theme';
import type { IconName } from '../ui/Icon';

export const TOPIC_ICONS: Record<Topic, IconName> = {
  sign_in: 'account-key-outline',
  code: 'dialpad',
  camera: 'camera-outline',
  location: 'map-marker-outline',
  stuck: 'cloud-upload-outline',
  wrong_text: 'translate',
  late: 'truck-alert-outline',
  quantity: 'scale-balance',
  quality: 'barley-off',
  change_request: 'file-edit-outline',
  shed_details: 'barn',
  vehicle_details: 'truck-outline',
  complaint: 'bullhorn-outline',
  other: 'dots-horizontal-circle-outline',
};

interface Look {
  icon: IconName;
  tint: Tint;
}

export const REPORT_STATUS_LOOKS: Record<FeedbackStatus, Look> = {
  open: { icon: 'clock-outline', tint: tints.waiting },
  answered: { icon: 'message-reply-text-outline', tint: tints.done },
  closed: { icon: 'check-all', tint: tints.closed },
};

export const SEVERITY_LOOKS: Record<Severity, Look> = {
  blocking: { icon: 'hand-back-left-off-outline', tint: tints.trouble },
  slowing: { icon: 'tortoise', tint: tints.waiting },
  minor: { icon: 'feather', tint: tints.closed },
};
