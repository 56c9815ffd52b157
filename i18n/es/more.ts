import type { Translation } from '../en';

export const more: Translation['more'] = {
  title: 'Más',
  company: 'Empresa',
  serviceRequests: 'Solicitudes de servicio',
  team: 'Personal',
  crews: 'Cuadrillas',
  pumps: 'Bombas',
  pumpBrands: 'Marcas de bombas',
  companyCurves: 'Curvas propias',
  time: 'Horas',
  myTime: 'Mis horas',
  timesheets: 'Horas del personal',
  checkupsDue: 'Revisiones pendientes',
  mechanics: 'Camiones y taller',
  thisPhone: 'Este teléfono',
  signOut: {
    title: '¿Cerrar sesión?',
    message:
      'Los registros de su empresa se borran de este teléfono. Necesitará señal para volver a entrar.',
    unsentMessage_one: 'Hay {{count}} cambio sin enviar. Al cerrar sesión se borra para siempre.',
    unsentMessage_other:
      'Hay {{count}} cambios sin enviar. Al cerrar sesión se borran para siempre.',
    eraseAndSignOut: 'Borrar y cerrar sesión',
  },
};
