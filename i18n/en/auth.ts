export const auth = {
  tagline: 'Your well business, even with no signal.',
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  signOut: 'Sign out',
  createAccount: 'Create an account',
  signUp: {
    title: 'Create your account',
    subtitle: 'Then set up your company',
    name: 'Your name',
    passwordHint: 'At least {{length}} characters.',
  },
  confirmEmail: {
    title: 'Check your email',
    message: 'We sent a message to {{email}}. Enter the 6-digit code from it.',
    hint: 'Nothing after a minute? Check your spam, or go back and send it again.',
  },
  secondStep: {
    title: 'Protect your account',
    subtitle: 'Two-step sign-in',
    message:
      'Each time you sign in, you enter a 6-digit code after your password. Choose where it comes from.',
    sms: 'Text message',
    authenticator: 'Authenticator app',
    phone: 'Mobile number',
    authenticatorHint:
      'Works with no cell signal. Use any authenticator, such as Google Authenticator or 1Password.',
  },
  code: {
    title: 'Enter your code',
    label: '6-digit code',
    sentBySms: 'We texted a code to the number ending in {{digits}}.',
    fromAuthenticator: 'Open your authenticator app and enter the code for Wellhead.',
    addToAuthenticator:
      'Add Wellhead to your authenticator app, then enter the code that it shows.',
    setupKey: 'Setup key',
    openAuthenticator: 'Open in authenticator app',
    verify: 'Verify',
    resend: 'Text a new code',
    resent: 'We texted a new code.',
  },
  company: {
    title: 'Set up your company',
    signedInAs: 'Signed in as {{email}}',
    name: 'Company name',
    create: 'Create company',
  },
};
