export const feedback = { askAboutThis: 'Ask about this' };
