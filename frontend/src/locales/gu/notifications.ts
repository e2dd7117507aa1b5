import type { notifications as en } from '../en/notifications';

export const notifications: typeof en = {
  channel: 'વિનંતી અને ડિલિવરી',
  new: 'નવી',
  unread: '{{figure}} વાંચવાની બાકી',
  markAll: 'બધી વાંચી લીધી',
  empty: {
    title: 'હજી કોઈ સૂચના નથી',
    message: 'વિનંતી, ડિલિવરી અને જવાબની ખબર અહીં દેખાશે.',
  },
};
