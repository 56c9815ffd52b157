import type { Translation } from '../en';

export const security: Translation['security'] = {
  title: 'Verificación y cuenta',
  signIn: 'Inicio de sesión',
  account: 'Cuenta',
  currentPassword: 'Su contraseña',
  endsOtherSessions: 'Esto cierra su sesión en sus otros dispositivos.',
  password: { title: 'Cambiar contraseña', changed: 'Contraseña cambiada' },
  secondStep: {
    title: 'Cambiar verificación',
    bySms: 'SMS al número que termina en {{digits}}',
    message:
      'Elija cómo recibir su código de 6 dígitos. Al ingresar un código del método nuevo, el anterior deja de funcionar y se cierra su sesión en sus otros dispositivos.',
    changed: 'Se cambió la verificación en dos pasos',
  },
  recovery: {
    title: 'Códigos de recuperación',
    none: 'No tiene. Créelos por si pierde su teléfono.',
    remaining_one: 'Queda {{count}} código',
    remaining_other: 'Quedan {{count}} códigos',
    message:
      'Si pierde su teléfono, un código de recuperación sustituye al de 6 dígitos. Los códigos nuevos reemplazan a los que haya guardado antes.',
    create: 'Crear códigos nuevos',
    purpose: 'Si pierde su teléfono, inicie sesión con su contraseña y uno de estos códigos.',
    shownOnce: 'Solo se muestran ahora. Guárdelos fuera de este teléfono. Cada uno sirve una vez.',
    share: 'Guardar o imprimir',
    shareHeading: 'Códigos de recuperación de Wellhead',
    saved: 'Ya los guardé',
  },
  devices: {
    title: 'Sesiones abiertas',
    unnamed: 'Dispositivo sin nombre',
    current: 'Este dispositivo',
    lastUsed: 'Último uso: {{day}}',
    revoke: 'Cerrar sesión en {{name}}',
    revokeTitle: '¿Cerrar sesión en {{name}}?',
    revokeMessage:
      'Deja de sincronizarse ahora, y necesitará su contraseña y un código para volver a entrar.',
    revoked: 'Se cerró la sesión en {{name}}',
  },
  deletion: {
    title: 'Eliminar cuenta',
    message:
      'Esto elimina para siempre su acceso, su correo y su número, y cierra todas sus sesiones. No cancela una suscripción comprada en la tienda de apps de su teléfono.',
    leavesCompany:
      '{{companyName}} conserva sus registros, con el nombre de usted en sus trabajos, facturas y horas anteriores.',
    closesCompany:
      'No queda nadie más en {{companyName}}, así que la empresa también se elimina: cada cliente, pozo, trabajo, factura, pago y foto. Esto no se puede deshacer.',
    typeName: 'Escriba “{{companyName}}” para confirmar.',
    unsent_one: 'Este teléfono tiene {{count}} cambio sin enviar, que se perderá.',
    unsent_other: 'Este teléfono tiene {{count}} cambios sin enviar, que se perderán.',
    submit: 'Eliminar mi cuenta',
    submitWithCompany: 'Eliminar cuenta y empresa',
    done: 'Se eliminó su cuenta',
    lastOwnerTitle: 'Usted es el único dueño',
    lastOwnerMessage:
      'Para que la empresa siga, nombre a otro dueño. Para cerrarla, desactive a todos los demás. Luego regrese aquí.',
    openTeam: 'Abrir Personal',
  },
};
