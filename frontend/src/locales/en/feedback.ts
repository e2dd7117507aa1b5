export const feedback = {
  askAboutThis: 'Ask about this',
  enquiries: {
    title: 'Enquiries',
    waiting: 'Enquiries to answer: {{count}}',
    oldest: 'Oldest: {{age}}',
  },
};
