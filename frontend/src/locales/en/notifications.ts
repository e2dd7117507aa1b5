export const notifications = {
  channel: 'Requests and deliveries',
  new: 'New',
  unread: '{{figure}} unread',
  markAll: 'Mark all as read',
  empty: {
    title: 'No notifications yet',
    message: 'News of requests, deliveries and replies will show here.',
  },
};
