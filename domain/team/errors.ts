export const teamErrors = {
  no_seats_left: { status: 409, message: 'No seats left' },
  last_owner: {
    status: 409,
    message: 'A company needs an owner. Make someone else an owner first.',
  },
  member_left: {
    status: 409,
    message: 'This person has joined another company or deleted their account.',
  },
  own_second_step: {
    status: 409,
    message: 'Change your own two-step sign-in in Settings.',
  },
  owner_pin_required: {
    status: 409,
    message: 'An owner needs a kiosk PIN first, because only their PIN can leave the kiosk.',
  },
  unsent_changes: {
    status: 409,
    message: 'Some changes or photos on this device are not sent yet. Open Sync to see them.',
  },
  unsent_clock_events: {
    status: 409,
    message: 'Clock times are still waiting to be sent. Get a signal, then try again.',
  },
  kiosk_revoked: {
    status: 401,
    message:
      'This kiosk was turned off. Any unsent clock times go out when an owner or office member signs in here.',
  },
} as const;

export const teamFieldErrors = {
  already_member: 'This person is already on your team.',
  already_invited: 'This address already has an invite. Send that one again from the Team screen.',
  invalid_invite: 'That code is wrong, has expired or was already used. Ask for a new invite.',
  incomplete_access_code: 'Enter all {{limit}} letters and digits.',
  invalid_pin: 'Use 4 to 6 digits.',
  wrong_password: 'That is not your password.',
  wrong_reset_code: 'Enter the reset code that an owner gave you.',
  wrong_company_name: 'Type the name of the company as it is shown.',
} as const;
