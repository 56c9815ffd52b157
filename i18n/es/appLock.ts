import type { Translation } from '../en';

export const appLock: Translation['appLock'] = {
  title: 'Bloqueo de la app',
  on: 'Activado',
  off: 'Desactivado',
  requirePin: 'Pedir un PIN',
  requirePinHint: 'Al abrir Wellhead y después de {{minutes}} minutos sin usarla',
  explanation:
    'El bloqueo es suyo, solo en este teléfono, y funciona sin señal. Si olvida el PIN o falla {{count}} veces, inicie sesión de nuevo para elegir otro. Los cambios sin enviar se conservan.',
  biometrics: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    fingerprint: 'huella digital',
    other: 'biometría',
  },
  useBiometrics: 'Usar {{name}}',
  biometricsHint: 'Su PIN sigue funcionando',
  biometricsFailed: 'No funcionó. Intente de nuevo o revise los ajustes de su teléfono.',
  prompt: 'Desbloquear Wellhead',
  usePin: 'Usar PIN',
  turnOn: 'Activar bloqueo',
  changePin: 'Cambiar PIN',
  turnOff: 'Desactivar bloqueo',
  finished: {
    turnOn: 'Bloqueo activado',
    changePin: 'PIN cambiado',
    turnOff: 'Bloqueo desactivado',
  },
  enterPin: 'Ingrese su PIN',
  lockedHint: 'Wellhead está bloqueada',
  enterCurrentPin: 'Ingrese su PIN actual',
  choosePin: 'Elija un PIN nuevo',
  repeatPin: 'Ingréselo otra vez',
  pinLength: 'De {{min}} a {{max}} dígitos',
  pinMismatch: 'No coinciden. Empiece de nuevo.',
  wrongPin_one: 'PIN incorrecto. Queda {{count}} intento.',
  wrongPin_other: 'PIN incorrecto. Quedan {{count}} intentos.',
  forgotPin: '¿Olvidó su PIN?',
  recovery: {
    exhaustedTitle: 'Demasiados intentos',
    message:
      'Inicie sesión con su contraseña y su código, y elija un PIN nuevo. Los cambios que guardó siguen en este teléfono, aunque no se hayan enviado.',
    offline: 'Necesita señal para iniciar sesión.',
    signIn: 'Iniciar sesión de nuevo',
  },
  pinPad: {
    deleteDigit: 'Borrar el último dígito',
    submit: 'Confirmar PIN',
    digitCount_one: '{{count}} dígito ingresado',
    digitCount_other: '{{count}} dígitos ingresados',
  },
};
