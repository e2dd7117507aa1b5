import type { feedback as en } from '../en/feedback';

export const feedback: typeof en = {
  askAboutThis: 'આ વિશે પૂછો',
  enquiries: {
    title: 'પૂછપરછ',
    waiting: 'જવાબ બાકી પૂછપરછ: {{count}}',
    oldest: 'સૌથી જૂની: {{age}}',
  },
};
