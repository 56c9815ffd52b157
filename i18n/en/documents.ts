export const documents = {
  share: 'Share PDF',
  shareReport: 'Share sizing report',
  blockedLabel: '{{action}}. {{reason}}',
  preparing: 'Making the PDF',
  blockers: {
    offline: 'You need a signal to make the PDF.',
    noNumber: 'The PDF is ready once this draft has synced and has its number.',
    unsynced: 'The PDF is ready once your latest changes have synced.',
  },
  names: { quote: 'Quote {{number}}', invoice: 'Invoice {{number}}' },
  receipt: 'Receipt for {{amount}}, {{date}}',
  reminders: {
    label: 'Overdue reminders',
    hint: 'Up to {{maxCount}} for each invoice, {{intervalDays}} days apart, by email or text. Needs online payments.',
  },
};
