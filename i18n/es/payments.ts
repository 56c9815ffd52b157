import type { Translation } from '../en';

export const payments: Translation['payments'] = {
  setup: {
    title: 'Pagos en línea',
    open: 'Configurar',
    badges: {
      not_available: 'No disponible',
      not_connected: 'Sin conectar',
      pending: 'Pendiente',
      ready: 'Listo',
    },
    headings: {
      not_available: 'Los pagos en línea no están disponibles',
      not_connected: 'Cobre con tarjeta o transferencia',
      pending: 'Su cuenta aún no está lista',
      ready: 'Ya puede cobrar con tarjeta y ACH',
    },
    messages: {
      not_available:
        'Este servidor de Wellhead no tiene servicio de pagos. Aún puede entregar cotizaciones y facturas, y registrar efectivo y cheques.',
      not_connected:
        'Conecte su propia cuenta de pagos para enviar cotizaciones y facturas por correo o SMS.',
      pending: 'Podrá enviar cotizaciones y facturas en cuanto el servicio de pagos la apruebe.',
      ready: 'Cada cotización y factura que envíe lleva un enlace para que el cliente pague.',
    },
    actions: {
      not_connected: 'Conectar pagos',
      pending: 'Seguir configurando',
      ready: 'Cambiar cuenta bancaria',
    },
    checkAgain: 'Volver a revisar',
    ownerOnly: 'Solo un dueño puede conectar o cambiar la cuenta de pagos.',
    offline: 'Necesita señal para cambiar la cuenta de pagos.',
    bank: 'Los depósitos van a',
    howItWorks: 'Cómo funciona',
    steps: {
      connect: {
        title: 'Agregue su banco',
        message: 'Se ingresa en la página del servicio de pagos. Wellhead nunca ve el número.',
      },
      send: {
        title: 'Envíe un enlace',
        message: 'Sus clientes aceptan la cotización y pagan todo o una parte desde su teléfono.',
      },
      payout: {
        title: 'Reciba su depósito',
        message: 'El dinero llega a su banco, menos las comisiones del servicio. Sígalo en Dinero.',
      },
    },
  },
  payouts: {
    title: 'Depósitos',
    detailTitle: 'Depósito',
    statuses: { all: 'Todos', in_transit: 'En camino', paid: 'Depositado', failed: 'Fallido' },
    arrivals: {
      in_transit: 'llega {{date}}',
      paid: 'llegó {{date}}',
      failed: 'debía llegar {{date}}',
    },
    paymentCount_one: '{{count}} pago',
    paymentCount_other: '{{count}} pagos',
    search: 'Buscar banco o monto',
    emptyTitle: 'Aún no hay depósitos',
    emptyMessage:
      'Los pagos con tarjeta y transferencia aparecen aquí cuando se envían a su banco.',
    amount: 'A su banco',
    beforeFees: 'Antes de comisiones',
    fees: 'Comisiones',
    review: 'Revisar',
    failure: '{{reason}} Revise la cuenta bancaria en Pagos en línea.',
  },
  refund: {
    title: 'Reembolsar',
    message:
      'El dinero se devuelve a {{name}} y el monto se vuelve a deber. Esto no se puede deshacer.',
    submit: 'Reembolsar {{amount}}',
    offline: 'Necesita señal para reembolsar.',
    done: 'Reembolso enviado',
  },
};
