export const authErrors = {
  unauthenticated: { status: 401, message: 'Sign in again to continue.' },
  wrong_credentials: { status: 401, message: 'That email and password do not match.' },
  wrong_code: { status: 401, message: 'That code is wrong or was already used.' },
  challenge_expired: { status: 401, message: 'That code is no longer valid. Start again.' },
  member_deactivated: { status: 401, message: 'Your access to this company has ended.' },
  company_required: { status: 403, message: 'Set up or join a company first.' },
  already_in_company: { status: 409, message: 'You already belong to a company.' },
  too_many_attempts: { status: 429, message: 'Too many attempts. Try again in 15 minutes.' },
  sms_unavailable: { status: 503, message: 'Text messages are not available on this server.' },
} as const;
