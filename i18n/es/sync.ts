import type { Translation } from '../en';
import { mutations } from './mutations';

export const sync: Translation['sync'] = {
  title: 'Sincronización',
  mutations,
  failures: {
    unreachable: 'Sin conexión: se enviará al conectarse',
    server: 'El servidor tiene un problema: se seguirá intentando',
    device: 'Este teléfono no pudo guardar una actualización. Revise su espacio libre.',
  },
  waiting: 'Por enviar',
  notSaved: 'No se guardó',
  review: 'Revisar',
  rejectedCount_one: '{{count}} cambio no se guardó',
  rejectedCount_other: '{{count}} cambios no se guardaron',
  queuedCount_one: '{{count}} cambio por enviar',
  queuedCount_other: '{{count}} cambios por enviar',
  upToDate: 'Todo está enviado',
  upToDateMessage: 'Los cambios que haga sin señal esperan aquí y se envían solos.',
  subtitle: 'Cambios hechos en este teléfono',
  unsent: 'Sin enviar',
  syncNow: 'Sincronizar',
  fix: 'Corregir',
  photo: 'Envío de foto',
  uploading: 'Subiendo, {{percent}}%',
  discardTitle: '¿Descartar este cambio?',
  discardMessage: 'Nunca se guardó en su empresa y no se puede recuperar.',
  download: {
    title: 'Preparando su empresa',
    heading: 'Descargando sus registros',
    message: 'Se quedan en este teléfono para que pueda trabajar sin señal.',
    progress: '{{formattedCount}} registros hasta ahora',
    failed: 'La descarga se detuvo. Continuará donde se quedó.',
  },
};
