import type { Translation } from '../en';

export const homeowners: Translation['homeowners'] = {
  connectOff: {
    owner: 'Solo lectura, porque el complemento Connect está desactivado. Actívelo en su plan.',
    member:
      'Solo lectura, porque el complemento Connect está desactivado. Un dueño puede activarlo.',
    openPlan: 'Plan',
  },
  link: {
    title: 'App del propietario',
    pitch:
      'Su cliente puede seguir el cuidado de su pozo y pedir servicio desde su teléfono, sin costo.',
    invite: 'Invitar a la app',
    invited: 'Invitado',
    linked: 'Vinculado',
    invitedOn: 'Invitación enviada · {{day}}',
    linkedOn: 'Primer acceso · {{day}}',
    resend: 'Reenviar',
    unlink: 'Desvincular',
    unlinkTitle: '¿Desvincular a {{name}}?',
    unlinkMessage:
      'Se cierra su sesión en todos sus dispositivos y no podrá volver a entrar. Usted conserva sus solicitudes y su historial.',
    unlinked: 'Se desvinculó de la app del propietario',
  },
  invite: {
    title: 'Invitar a la app',
    methods: { email: 'Correo', text: 'SMS' },
    labels: { email: 'Correo', text: 'Número de celular' },
    hint: 'Sus códigos de acceso también llegan aquí. Confirme que sea del cliente.',
    replacesLink: 'Esto cierra la sesión de {{recipient}}, que ya no podrá entrar.',
    visibility:
      'El cliente ve sus pozos, su equipo, los títulos y fechas de los trabajos, y las cotizaciones y facturas enviadas. Nunca ve las notas de usted.',
    send: 'Enviar invitación',
    sent: 'Invitación enviada a {{recipient}}',
  },
  openCustomer: 'Ver cliente',
  photos: 'Fotos',
  care: {
    title: 'Cuidado del pozo',
    setUp: 'Configurar',
    edit: 'Editar',
    empty: 'Este pozo no tiene revisiones periódicas.',
    nextCheckup: 'Próxima revisión',
    nextCheckupOn: 'Próxima revisión · {{day}}',
    nextCheckupHint: 'Al terminar el trabajo de una revisión se fija la siguiente.',
    intervalLabel: 'Frecuencia',
    interval_one: 'Cada mes',
    interval_other: 'Cada {{count}} meses',
    statuses: { due: 'Pendiente', overdue: 'Atrasada', booked: 'Agendada' },
    createJob: 'Crear trabajo',
    stop: 'Suspender revisiones',
    stopTitle: '¿Suspender las revisiones de este pozo?',
    stopMessage:
      'Sale de la lista de revisiones y no recibe recordatorios. Sus trabajos no cambian.',
  },
  checkups: {
    title: 'Revisiones pendientes',
    badge: 'Toca revisión',
    count_zero: 'Nada pendiente en {{dayCount}} días',
    count_one: '1 pozo, atrasado o a {{dayCount}} días o menos',
    count_other: '{{formattedCount}} pozos, atrasados o a {{dayCount}} días o menos',
    dueOn: 'Pendiente · {{day}}',
    overdueSince: 'Atrasada · {{day}}',
    reminders: 'Avisar a los clientes',
    remindersHint: 'Un correo o SMS por cada revisión de esta lista.',
    emptyTitle: 'No hay revisiones pendientes',
    emptyMessage:
      'Abra un pozo y configure Cuidado del pozo. Aparecerá aquí cuando se acerque su revisión.',
  },
};
