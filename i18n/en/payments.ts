export const payments = {
  setup: {
    title: 'Payments setup',
    open: 'Set up',
    badges: {
      not_available: 'Not available',
      not_connected: 'Not connected',
      pending: 'Pending',
      ready: 'Ready',
    },
    headings: {
      not_available: 'Online payments are not available',
      not_connected: 'Get paid by card or bank transfer',
      pending: 'Your account is not ready yet',
      ready: 'You can take card and ACH payments',
    },
    messages: {
      not_available:
        'This Wellhead server has no payment service. You can still hand over quotes and invoices, and record cash and checks.',
      not_connected:
        'Connect your own payment account to send quotes and invoices by email or text.',
      pending: 'You can send quotes and invoices as soon as the payment service approves it.',
      ready: 'Each quote and invoice that you send has a link where the customer can pay.',
    },
    actions: {
      not_connected: 'Connect payments',
      pending: 'Continue setup',
      ready: 'Change bank account',
    },
    checkAgain: 'Check again',
    ownerOnly: 'Only an owner can connect or change the payment account.',
    offline: 'You need a signal to change the payment account.',
    bank: 'Payouts go to',
    howItWorks: 'How it works',
    steps: {
      connect: {
        title: 'Add your bank',
        message: 'You enter it on the payment service’s own page. Wellhead never sees the number.',
      },
      send: {
        title: 'Send a link',
        message: 'Customers accept a quote and pay from their phone, in full or in part.',
      },
      payout: {
        title: 'Get paid out',
        message: 'The money goes to your bank, less the service’s fees. Follow it under Money.',
      },
    },
  },
  payouts: {
    title: 'Payouts',
    detailTitle: 'Payout',
    statuses: { all: 'All', in_transit: 'On the way', paid: 'Deposited', failed: 'Failed' },
    arrivals: {
      in_transit: 'expected {{date}}',
      paid: 'arrived {{date}}',
      failed: 'was due {{date}}',
    },
    paymentCount_one: '{{count}} payment',
    paymentCount_other: '{{count}} payments',
    search: 'Search bank or amount',
    emptyTitle: 'No payouts yet',
    emptyMessage: 'Card and bank payments show here when they are sent on to your bank.',
    amount: 'To your bank',
    beforeFees: 'Before fees',
    fees: 'Fees',
    review: 'Review',
    failure: '{{reason}} Check the bank account in Payments setup.',
  },
  refund: {
    title: 'Refund',
    message:
      'The money goes back to {{name}}, and the amount is owed again. This cannot be undone.',
    submit: 'Refund {{amount}}',
    offline: 'You need a signal to send a refund.',
    done: 'Refund sent',
  },
};
