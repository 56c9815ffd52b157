import type { Translation } from '../en';

export const accounting: Translation['accounting'] = {
  title: 'Contabilidad',
  connect: 'Conectar contabilidad',
  syncNow: 'Sincronizar',
  retry: 'Reintentar',
  review: 'Revisar',
  offline: 'Necesita señal para esto.',
  disconnect: 'Desconectar',
  disconnectTitle: '¿Desconectar su contabilidad?',
  disconnectMessage:
    'Lo enviado se queda en su contabilidad. Si vuelve a conectarla, la sincronización sigue donde se quedó.',
  badges: {
    unavailable: 'No disponible',
    disconnected: 'Sin conectar',
    syncing: 'Sincronizando',
    failed: 'Requiere atención',
    synced: 'Conectada',
  },
  headings: {
    unavailable: 'Sincronización no disponible',
    disconnected: 'Deje de capturar dos veces',
    syncing: 'Enviando a su contabilidad',
    failed: 'Faltaron algunos registros',
    synced: 'Su contabilidad está al día',
  },
  messages: {
    unavailable: 'Aún puede exportar facturas, pagos e impuestos para su contador.',
    disconnected:
      'Conéctela una vez, y sus clientes, facturas y pagos llegarán solos a su contabilidad.',
    syncing: 'Puede salir de esta pantalla. La sincronización continúa.',
    failed: 'Puede reintentar. Nada se registra dos veces.',
    synced: 'Los cambios se envían cada cinco minutos.',
  },
  lastSync: 'Última sincronización: {{day}}, {{time}}',
  failedRecords: 'Sin enviar',
  removedCustomer: 'Cliente eliminado',
  paymentTitle: 'Pago de {{amount}}',
  sentRecords: 'En su contabilidad',
  contents: 'Qué se envía',
  recordTypes: {
    customer: { title: 'Clientes', message: 'Se vinculan por nombre con los que ya existen' },
    invoice: { title: 'Facturas', message: 'Con las anuladas, sin borradores ni saldos iniciales' },
    payment: { title: 'Pagos', message: 'Con anticipos, reembolsos y pagos revertidos' },
  },
  notices: {
    customer: 'Este cliente no llegó a su contabilidad. {{reason}}',
    invoice: 'Esta factura no llegó a su contabilidad. {{reason}}',
    payment: 'Un pago no llegó a su contabilidad. {{reason}}',
  },
  reasons: {
    unreachable: 'El servicio de contabilidad no respondió.',
    duplicate_name: 'Otro cliente tiene el mismo nombre. Cambie uno de los dos y reintente.',
    duplicate_number:
      'Su contabilidad tiene otra factura con este número. Cámbiele el número a esa y reintente.',
    refused: 'El servicio de contabilidad respondió: {{detail}}',
    dependency_failed: 'Está esperando a su cliente o a su factura.',
  },
  export: {
    title: 'Exportar para su contador',
    link: 'Exportar hoja de cálculo',
    offline: 'Necesita señal para crear los archivos.',
    from: 'Desde',
    to: 'Hasta',
    periods: {
      thisMonth: 'Este mes',
      lastMonth: 'Mes pasado',
      lastQuarter: 'Trimestre pasado',
      thisYear: 'Este año',
      lastYear: 'Año pasado',
    },
    invoiced: 'Facturado',
    received: 'Cobrado',
    tax: 'Impuesto',
    files: 'Compartir hoja de cálculo',
    preparing: 'Preparando el archivo',
    fileName: '{{title}} {{from}} a {{to}}',
    reports: {
      invoices: { title: 'Facturas', message: 'Cada factura con su total y su saldo' },
      payments: { title: 'Pagos', message: 'Cobros, reembolsos y pagos revertidos por día' },
      salesTax: {
        title: 'Impuesto sobre ventas',
        message: 'Ventas gravadas e impuesto por fecha de factura',
      },
      quickBooks: {
        title: 'Facturas para QuickBooks',
        message: 'En el formato que importa QuickBooks Online',
      },
    },
    quickBooksFiles:
      'Un ZIP con {{count}} archivos, porque QuickBooks limita el tamaño de cada uno',
    quickBooksTax:
      'QuickBooks puede rechazar la importación si tiene activado su propio impuesto sobre ventas.',
    fullExport: 'Para descargar todos los datos y las fotos, el dueño debe entrar a la cuenta web.',
  },
};
