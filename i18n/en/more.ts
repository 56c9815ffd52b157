export const more = {
  title: 'More',
  company: 'Company',
  serviceRequests: 'Service requests',
  team: 'Team',
  crews: 'Crews',
  pumps: 'Pumps',
  pumpBrands: 'Pump brands',
  companyCurves: 'Company curves',
  time: 'Time',
  myTime: 'My time',
  timesheets: 'Timesheets',
  checkupsDue: 'Checkups due',
  mechanics: 'Trucks and shop',
  thisPhone: 'This phone',
  signOut: {
    title: 'Sign out?',
    message:
      'Your company’s records are removed from this phone. You need a signal to sign in again.',
    unsentMessage_one: '{{count}} change has not been sent. Signing out erases it for good.',
    unsentMessage_other: '{{count}} changes have not been sent. Signing out erases them for good.',
    eraseAndSignOut: 'Erase and sign out',
  },
};
