import type { Translation } from '../en';

export const today: Translation['today'] = {
  title: 'Hoy',
  currentJob: 'Trabajo actual',
  progress: '{{doneCount}} de {{count}}',
  openJob: 'Abrir trabajo',
  upNext: 'Siguientes',
  allDone_one: 'El trabajo de hoy está terminado.',
  allDone_other: 'Los {{count}} trabajos de hoy están terminados.',
  unfinished: 'Sin terminar',
  unscheduled: 'Sin fecha o cuadrilla',
  finished: 'Terminados hoy',
  notInvoiced: 'Por facturar',
  jobCount_one: '{{count}} trabajo',
  jobCount_other: '{{count}} trabajos',
  newCount: '{{count}} sin atender',
  openInbox: 'Bandeja',
  empty: {
    title: 'Hoy no hay trabajos',
    office: 'Cuando suene el teléfono, agende la llamada aquí.',
    worker: 'Los trabajos aparecen aquí cuando la oficina se los asigna.',
    noCrew: 'Aún no está en una cuadrilla. Pida a la oficina que le asigne una.',
    action: 'Agendar una llamada',
  },
};
