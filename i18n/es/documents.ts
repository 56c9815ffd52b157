import type { Translation } from '../en';

export const documents: Translation['documents'] = {
  share: 'Compartir PDF',
  shareReport: 'Compartir reporte',
  blockedLabel: '{{action}}. {{reason}}',
  preparing: 'Creando el PDF',
  blockers: {
    offline: 'Necesita señal para crear el PDF.',
    noNumber: 'El PDF estará listo cuando este borrador se sincronice y tenga número.',
    unsynced: 'El PDF estará listo cuando se sincronicen sus últimos cambios.',
  },
  names: { quote: 'Cotización {{number}}', invoice: 'Factura {{number}}' },
  receipt: 'Recibo de {{amount}}, {{date}}',
  reminders: {
    label: 'Recordatorios de pago',
    hint: 'Hasta {{maxCount}} por factura vencida, cada {{intervalDays}} días, por correo o SMS. Requiere pagos en línea.',
  },
};
