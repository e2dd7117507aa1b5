import { router } from 'expo-router';
import { openReportForm } from '@/services/feedback/openReportForm';

export const HELP_LINKS = [
  { href: '/feedback/bug', icon: 'bug-outline', label: 'common.menu.bug' },
  {
    href: '/feedback/enquiry',
    icon: 'chat-question-outline',
    label: 'common.menu.enquiry',
  },
  { href: '/feedback', icon: 'forum-outline', label: 'common.menu.reports' },
] as const;

export const DRAWER_LINKS = [
  { href: '/inbox', icon: 'bell-outline', label: 'common.menu.inbox' },
  ...HELP_LINKS,
  {
    href: '/outbox',
    icon: 'cloud-upload-outline',
    label: 'status.name.waiting',
  },
  { href: '/settings', icon: 'cog-outline', label: 'common.menu.settings' },
] as const;

export type MenuLink = (typeof DRAWER_LINKS)[number];

export function openLink({ href }: MenuLink): void {
  if (href === '/feedback/bug') void openReportForm('bug');
  else if (href === '/feedback/enquiry') void openReportForm('enquiry');
  else router.navigate(href);
}
