export const settings = {
  title: 'Settings',
  version: 'Wellhead {{version}}',
  appearance: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  security: 'Security',
  accountSecurity: 'Two-step and account',
  accountSecurityHint: 'Sign-in codes, password and devices',
  payments: 'Payments',
  paymentsHint: 'Take cards and bank transfers',
  plan: 'Manage plan',
  planHint: 'Seats and add-ons, on the web',
  help: 'Help',
  profile: {
    title: 'Your profile',
    name: 'Your name',
    phone: 'Phone',
    phoneHint: 'The office uses it to reach you. It does not change where sign-in codes go.',
  },
  feedback: {
    title: 'Send feedback',
    hint: 'Report a problem or ask for a feature',
    message: 'What should we know?',
    messagePlaceholder: 'What happened, or what would make your day easier?',
    photos: 'Photos',
    photosHint: 'Up to {{count}} photos or screenshots.',
    photo: 'Photo {{number}}',
    addPhoto: 'Add a photo',
    removePhoto: 'Remove photo {{number}}',
    disclosure:
      'This goes to the Wellhead team with your name, email, company, phone model and app version.',
    send: 'Send',
    sent: 'Thank you. Your feedback is on its way.',
  },
};

export const profileMutationTitles = {
  updateProfile: 'Change to your profile',
  sendFeedback: 'Feedback',
};
