import type { Translation } from '../en';

export const brands: Translation['brands'] = {
  title: 'Marcas de bombas',
  subtitle: 'Sus curvas funcionan sin señal',
  emptyTitle: 'Aún no hay marcas',
  emptyMessage: 'La lista de marcas se descarga cuando haya señal.',
  modelCount_one: '{{count}} bomba',
  modelCount_other: '{{count}} bombas',
  statuses: {
    locked: 'Desbloquear',
    included: 'En su plan',
    subscribed: 'Suscrita',
    expired: 'Renovar',
  },
  expiry: { subscribed: 'Pagada hasta: {{date}}', expired: 'Terminó: {{date}}' },
  perPerson:
    'Una marca se desbloquea para usted en cualquier teléfono, no para el resto del personal.',
  manage: 'Administrar suscripciones',

  locked: 'Desbloquéela para ver sus curvas',
  lockedMatches_one: '{{count}} opción: {{names}}',
  lockedMatches_other: '{{count}} opciones: {{names}}',
  noLockedMatches: 'Sin opciones con este caudal y esta carga',

  chooseTitle: 'Elija su marca incluida',
  choosePrompt:
    'Su plan incluye las curvas de una marca. Se guardan en este teléfono y funcionan sin señal.',
  chooseWarning: 'Su plan incluye una marca sin costo. Después solo un dueño puede cambiarla.',
  planBrandAvailable: 'Su plan incluye una marca de bombas',
  confirm: 'Usar {{brand}}',

  unlockTitle: 'Desbloquear {{brand}}',
  curveCount_one: 'La curva de {{count}} bomba',
  curveCount_other: 'Curvas de {{count}} bombas',
  curvesWorkOffline: 'Guardadas en este teléfono, para calcular sin señal',
  matchCount_one: '{{count}} bomba sirve para este cálculo',
  matchCount_other: '{{count}} bombas sirven para este cálculo',
  namesAndMore: '{{names}} y {{count}} más',
  loadingPrice: 'Consultando el precio en la tienda…',
  perMonth: 'al mes',
  subscribe: 'Suscribirme',
  renewalTerms:
    'Se cobra a su cuenta de la tienda. Se renueva cada mes hasta que cancele en la tienda.',
  purchasing: 'Esperando a la tienda…',
  outcomes: {
    unlocked: 'Se desbloqueó {{brand}}',
    cancelled: 'Compra cancelada. No se le cobró.',
    pending: 'La tienda espera una aprobación. {{brand}} se desbloquea cuando pase el pago.',
    unconfirmed:
      'Ya tiene la suscripción. {{brand}} se desbloquea en cuanto haya conexión con Wellhead.',
  },
  legal: { terms: 'Términos de uso', privacy: 'Política de privacidad' },
  restore: 'Restaurar compras',
  restored: 'Se restauró: {{brands}}',
  nothingToRestore: 'Esta cuenta de la tienda no tiene suscripciones activas.',
};
