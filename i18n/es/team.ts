import type { Translation } from '../en';

export const team: Translation['team'] = {
  title: 'Personal',
  members: 'Miembros',
  invited: 'Invitados',
  deactivated: 'Sin acceso',
  you: 'Usted',
  role: 'Puesto',
  roleDetails: {
    owner: 'Todo, incluidos el personal, el plan y la cuenta de pagos.',
    office: 'Clientes, Agenda, cotizaciones, facturas y pagos.',
    tech: 'Trabajos, pozos, cálculos, cotizaciones y facturas. No ve los pagos.',
    mechanic:
      'Lleva los camiones y el taller con el complemento Mechanics. Ve los trabajos, sin precios.',
  },
  seats: {
    title: 'Lugares usados',
    used: '{{usedCount}} de {{seatCount}}',
    free: '{{count}} sin usar',
    full: 'Plan lleno',
    add: 'Agregar lugares',
    fullHint: 'No quedan lugares. Agregue uno, cancele una invitación o desactive a alguien.',
    members_one: '{{count}} miembro',
    members_other: '{{count}} miembros',
    invites_one: '{{count}} invitación pendiente',
    invites_other: '{{count}} invitaciones pendientes',
  },
  invite: {
    title: 'Invitar a alguien',
    emailHint:
      'La persona recibirá un enlace y un código válidos por {{dayCount}} días. La invitación ocupa un lugar.',
    send: 'Enviar invitación',
    sent: 'Invitación enviada a {{email}}',
    sentOn: 'Enviada: {{day}}',
    expired: 'Caducada',
    resend: 'Reenviar con otro código',
    revoke: 'Cancelar invitación',
    revoked: 'Invitación cancelada',
  },
  member: {
    contact: 'Contacto',
    assignments: 'Puesto y cuadrilla',
    roleOf: 'Puesto de {{name}}',
    changeRole: 'Cambiar puesto',
    onlyOwner: 'Es el único dueño. Para dejar el puesto, nombre antes a otro dueño.',
    crewOf: 'Cuadrilla de {{name}}',
    noCrew: 'Sin cuadrilla',
    crewHint: 'Define qué trabajos ve en Hoy.',
    noCrewsYet: 'Agregue cuadrillas en Más, Cuadrillas.',
    isDeactivated: 'Esta persona está desactivada. No tiene acceso ni ocupa un lugar.',
    isDeleted: 'Esta persona eliminó su cuenta. Su nombre sigue en sus trabajos anteriores.',
  },
  access: {
    title: 'Acceso',
    deactivate: 'Desactivar',
    deactivateHint: 'Quita el acceso ahora y libera el lugar',
    deactivating: 'Quitando el acceso…',
    deactivated: '{{name}} ya no tiene acceso',
    confirmTitle: '¿Desactivar a {{name}}?',
    confirmMessage:
      'Esta persona pierde el acceso ahora. Al conectarse, su teléfono borrará los registros de la empresa y los cambios sin enviar, salvo las marcas de entrada y salida. Su trabajo anterior se conserva, y puede reactivarla después.',
    confirmSelfMessage:
      'Su acceso termina ahora, y este teléfono borra los registros de la empresa. Solo otro dueño puede devolverle el acceso.',
    reactivate: 'Reactivar',
    reactivated: '{{name}} ya puede volver a entrar',
  },
  reset: {
    title: 'Restablecer verificación',
    hint: 'Si perdió o cambió su teléfono',
    message:
      'Esto cierra todas las sesiones de {{name}} y desactiva su número, su autenticador y sus códigos de recuperación. Usted recibe un código de restablecimiento para dárselo.',
    warning:
      'Asegúrese de que quien lo pide sea {{name}}. Avisaremos a esa persona y a todos los dueños que usted lo hizo.',
    submit: 'Restablecer y ver código',
    instructions:
      'Dé este código a {{name}} en persona o por llamada, no por correo. Debe iniciar sesión con su contraseña, ingresarlo y configurar de nuevo la verificación en dos pasos.',
    shownOnce: 'Solo se muestra ahora. Si se pierde, restablezca otra vez.',
  },
};
