export const home = {
  daily: 'Quote of the day',
  shuffled: 'From your notebook',
  shuffle: 'Shuffle',
  backToDaily: 'Back to today’s quote',
  onlyOne: 'Only one quote saved',
  empty: {
    title: 'Keep the lines that stay with you',
    message:
      'Type or dictate a quote, and one will be waiting here each morning. It all stays on your phone.',
    action: 'Save your first quote',
    import: 'Import highlights',
  },
  allLeftOut: {
    title: 'No quote for today',
    message:
      'All your quotes are left out of the daily quote. Shuffle still picks from them.',
  },
  draft: 'You have an unsaved quote: “{{text}}”',
  continueDraft: 'Continue',
};
