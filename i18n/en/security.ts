export const security = {
  title: 'Two-step and account',
  signIn: 'Signing in',
  account: 'Account',
  currentPassword: 'Your password',
  endsOtherSessions: 'This signs you out on your other devices.',
  password: { title: 'Change password', changed: 'Password changed' },
  secondStep: {
    title: 'Change two-step sign-in',
    bySms: 'Text to the number ending in {{digits}}',
    message:
      'Choose where your 6-digit code comes from. Once you enter a code from there, the old way stops working and your other devices are signed out.',
    changed: 'Two-step sign-in changed',
  },
  recovery: {
    title: 'Recovery codes',
    none: 'None saved. Get some in case you lose your phone.',
    remaining_one: '{{count}} code left',
    remaining_other: '{{count}} codes left',
    message:
      'If you lose your phone, a recovery code takes the place of the 6-digit code. New codes replace any that you saved before.',
    create: 'Create new codes',
    purpose: 'If you lose your phone, sign in with your password and one of these codes.',
    shownOnce:
      'These are shown only now. Keep them somewhere other than this phone. Each works once.',
    share: 'Save or print',
    shareHeading: 'Wellhead recovery codes',
    saved: 'I saved them',
  },
  devices: {
    title: 'Signed-in devices',
    unnamed: 'Unnamed device',
    current: 'This device',
    lastUsed: 'Last used: {{day}}',
    revoke: 'Sign out {{name}}',
    revokeTitle: 'Sign out {{name}}?',
    revokeMessage: 'It stops syncing now, and needs your password and a code to get back in.',
    revoked: '{{name}} is signed out',
  },
  deletion: {
    title: 'Delete account',
    message:
      'This deletes your sign-in, email and phone number for good, and signs you out everywhere. It does not cancel a subscription that you bought in your phone’s app store.',
    leavesCompany:
      '{{companyName}} keeps its records, with your name on your past jobs, invoices and hours.',
    closesCompany:
      'You are the only one left at {{companyName}}, so it is deleted too: every customer, well, job, invoice, payment record and photo. This can’t be undone.',
    typeName: 'Type “{{companyName}}” to confirm.',
    unsent_one: '{{count}} change on this phone has not been sent, and will be lost.',
    unsent_other: '{{count}} changes on this phone have not been sent, and will be lost.',
    submit: 'Delete my account',
    submitWithCompany: 'Delete account and company',
    done: 'Your account is deleted',
    lastOwnerTitle: 'You are the only owner',
    lastOwnerMessage:
      'To keep the company going, make someone else an owner. To close it, deactivate everyone else. Then come back here.',
    openTeam: 'Open Team',
  },
};
