import type { Translation } from '../en';

export const auth: Translation['auth'] = {
  tagline: 'Su negocio de pozos, aun sin señal.',
  email: 'Correo',
  password: 'Contraseña',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  signIn: 'Iniciar sesión',
  signOut: 'Cerrar sesión',
  createAccount: 'Crear una cuenta',
  signUp: {
    title: 'Cree su cuenta',
    subtitle: 'Luego registre su empresa o únase a una',
    name: 'Su nombre',
    passwordHint: 'Al menos {{length}} caracteres.',
  },
  confirmEmail: {
    title: 'Revise su correo',
    message: 'Enviamos un mensaje a {{email}}. Ingrese su código de 6 dígitos.',
    hint: '¿No llega en un minuto? Revise el correo no deseado, o regrese y envíelo de nuevo.',
  },
  secondStep: {
    title: 'Proteja su cuenta',
    subtitle: 'Verificación en dos pasos',
    message:
      'Cada vez que inicie sesión, ingresará un código de 6 dígitos después de su contraseña. Elija cómo recibirlo.',
    sms: 'SMS',
    authenticator: 'Autenticador',
    phone: 'Número de celular',
    resetCode: 'Código de restablecimiento',
    resetCodeHint: 'Un dueño restableció su verificación en dos pasos. Pídale este código.',
    authenticatorHint:
      'Funciona sin señal. Use cualquier autenticador, como Google Authenticator o 1Password.',
  },
  code: {
    title: 'Ingrese su código',
    label: 'Código de 6 dígitos',
    sentBySms: 'Enviamos un código por SMS al número que termina en {{digits}}.',
    fromAuthenticator: 'Abra su autenticador e ingrese el código de Wellhead.',
    addToAuthenticator:
      'Abra el autenticador en este teléfono, o escanee el código con otro. Luego ingrese los 6 dígitos que muestre.',
    setupKey: 'Clave de configuración',
    openAuthenticator: 'Abrir en el autenticador',
    qrCode: 'Código QR para un autenticador',
    verify: 'Verificar',
    resend: 'Enviar otro código',
    resent: 'Enviamos un código nuevo.',
  },
  recovery: {
    link: 'Usar código de recuperación',
    title: 'Código de recuperación',
    message: 'Ingrese uno de los códigos de recuperación que guardó. Cada uno sirve una vez.',
    label: 'Código de recuperación',
    hint: '¿No tiene códigos? Un dueño de su empresa puede restablecer su verificación en dos pasos.',
  },
  passwordReset: {
    link: '¿Olvidó su contraseña?',
    title: 'Cambie su contraseña',
    message:
      'Le enviaremos por correo un código de 6 dígitos. También necesitará su código de verificación habitual.',
    send: 'Enviarme un código',
    newPassword: 'Contraseña nueva',
    nextStep: 'Su contraseña nueva se activa cuando termine de iniciar sesión.',
  },
  join: {
    title: 'Únase a su empresa',
    signInFirst: 'Para aceptar su invitación, inicie sesión o cree una cuenta.',
    alreadyMember: 'Ya pertenece a una empresa, así que no puede usar esta invitación.',
    code: 'Código de invitación',
    codeHint: 'Está en su correo de invitación. También puede abrir el enlace de ese correo.',
    invitedAs: 'Invitación para el puesto de {{role}}',
    submit: 'Unirme a la empresa',
    createInstead: 'Registrar mi empresa',
  },
  company: {
    title: 'Registre su empresa',
    signedInAs: 'Sesión de {{email}}',
    name: 'Nombre de la empresa',
    create: 'Crear empresa',
    joinInstead: 'Tengo una invitación',
  },
};
