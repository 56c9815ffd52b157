export const team = {
  title: 'Team',
  members: 'Members',
  invited: 'Invited',
  deactivated: 'Deactivated',
  you: 'You',
  role: 'Role',
  roleDetails: {
    owner: 'Everything, including the team, the plan and the payment account.',
    office: 'Customers, the Board, quotes, invoices and payments.',
    tech: 'Jobs, wells, sizing, quotes and invoices. No payment records.',
    mechanic: 'Runs trucks and the shop with the Mechanics add-on. Reads jobs, without prices.',
  },
  seats: {
    title: 'Seats used',
    used: '{{usedCount}} of {{seatCount}}',
    free: '{{count}} free',
    full: 'Plan is full',
    fullHint:
      'Every seat is taken. Add seats to your plan on the web, revoke an invite, or deactivate someone.',
    members_one: '{{count}} member',
    members_other: '{{count}} members',
    invites_one: '{{count}} invite waiting',
    invites_other: '{{count}} invites waiting',
  },
  invite: {
    title: 'Invite someone',
    emailHint:
      'They get a link and a code that work for {{dayCount}} days. The invite holds a seat.',
    send: 'Send invite',
    sent: 'Invite sent to {{email}}',
    sentOn: 'Sent: {{day}}',
    expired: 'Expired',
    resend: 'Send again with a new code',
    revoke: 'Revoke invite',
    revoked: 'Invite revoked',
  },
  member: {
    assignments: 'Role and crew',
    roleOf: 'Role for {{name}}',
    changeRole: 'Change role',
    onlyOwner: 'The only owner. To step down, make someone else an owner first.',
    crewOf: 'Crew for {{name}}',
    noCrew: 'No crew',
    crewHint: 'Decides which jobs they see on Today.',
    noCrewsYet: 'Add crews under More, then Crews.',
    isDeactivated: 'Deactivated. This person has no access and holds no seat.',
    isDeleted: 'This person deleted their account. Their name stays on past work.',
  },
  access: {
    title: 'Access',
    deactivate: 'Deactivate',
    deactivateHint: 'Ends access now and frees the seat',
    deactivating: 'Ending access…',
    deactivated: '{{name}} no longer has access',
    confirmTitle: 'Deactivate {{name}}?',
    confirmMessage:
      'Their access ends now. Their phone erases your records the next time it connects, along with changes it has not sent, except clock times. Their past work stays, and you can reactivate them later.',
    confirmSelfMessage:
      'Your access ends now, and this phone erases the company’s records. Only another owner can let you back in.',
    reactivate: 'Reactivate',
    reactivated: '{{name}} can sign in again',
  },
  reset: {
    title: 'Reset two-step sign-in',
    hint: 'For a lost or replaced phone',
    message:
      'This signs {{name}} out everywhere and turns off their old phone number, authenticator and recovery codes. You get a reset code to give them.',
    warning:
      'Make sure that it is really {{name}} asking. We tell them and every owner that you did this.',
    submit: 'Reset and show code',
    handOver:
      'Give this code to {{name}} in person or on a call, not by email. They sign in with their password, enter it, and set up two-step sign-in again.',
    shownOnce: 'It is shown only now. If it gets lost, reset again.',
  },
};
