import type { Translation } from '../en';

export const sizingChecks: Translation['sizing']['checks'] = {
  title: 'Comprobaciones',
  failedCount_one: '{{count}} aviso',
  failedCount_other: '{{count}} avisos',
  casing: {
    passed: {
      title: 'Cabe en el ademe',
      detail: 'Bomba de {{diameter}} in, ademe de {{casing}} in',
    },
    failed: {
      title: 'No cabe en el ademe',
      detail: 'Bomba de {{diameter}} in, ademe de {{casing}} in',
    },
    skipped: { title: 'Ademe sin comprobar', detail: 'Ingrese el ademe en Más detalles' },
    remedy: 'El ademe requiere una bomba más delgada.',
  },
  submergence: {
    passed: {
      title: 'Queda sumergida',
      detail: 'Colocada a {{pumpSet}} ft, nivel dinámico de {{level}} ft',
    },
    failed: {
      title: 'El agua baja más que la bomba',
      detail: 'Colocada a {{pumpSet}} ft, nivel dinámico de {{level}} ft',
    },
    skipped: {
      title: 'Profundidad sin comprobar',
      detail: 'Ingrese la profundidad de la bomba en Más detalles',
    },
    remedy: 'Coloque la bomba por debajo del nivel dinámico.',
  },
  cutOut: {
    passed: { title: 'Alcanza la presión de paro', detail: 'Se apaga a {{cutOut}} psi' },
    failed: {
      title: 'No alcanza la presión de paro',
      detail: 'Su curva no da {{cutOut}} psi a esta profundidad, así que podría no apagarse',
    },
    skipped: { title: 'Paro sin comprobar', detail: 'Ingrese el presostato en Más detalles' },
    remedy: 'Ajuste el presostato a menor presión.',
  },
  yield: {
    passed: { title: 'El pozo da abasto', detail: 'Rinde {{yield}} gpm' },
    failed: {
      title: 'Saca más de lo que rinde el pozo',
      detail: 'Saca {{flow}} gpm, y el pozo rinde {{yield}} gpm',
    },
    skipped: {
      title: 'Rendimiento sin comprobar',
      detail: 'Ingrese el rendimiento en Más detalles',
    },
    remedy: 'Calcule con un caudal menor al rendimiento del pozo, o agregue almacenamiento.',
  },
  runout: {
    passed: {
      title: 'Se mantiene en su curva',
      detail: 'Menos de {{maxFlow}} gpm aun en el nivel estático',
    },
    failed: {
      title: 'Sale de su curva en el nivel estático',
      detail: 'Arranca por encima de su límite de {{maxFlow}} gpm, lo que puede dañarla',
    },
    skipped: {
      title: 'Nivel estático sin comprobar',
      detail: 'Ingrese el nivel estático en Más detalles',
    },
    remedy: 'Una válvula de control de caudal mantendría la bomba en su curva.',
  },
  bestFlow: {
    near: {
      title: 'Trabaja cerca de su caudal óptimo',
      detail: 'Óptimo cerca de {{bestFlow}} gpm',
    },
    below: {
      title: 'Queda grande: su óptimo es {{bestFlow}} gpm',
      detail: '{{dutyFlow}} gpm es menos del 70% de su caudal óptimo',
    },
    above: {
      title: 'Queda chica: su óptimo es {{bestFlow}} gpm',
      detail: '{{dutyFlow}} gpm es más del 120% de su caudal óptimo',
    },
    remedy: 'Busque una bomba con un caudal nominal más cercano a este.',
  },
  velocity: {
    passed: {
      title: 'La tubería es suficiente',
      detail: '{{velocity}} ft/s, y el límite es {{maxVelocity}}',
    },
    failed: {
      title: 'El agua va muy rápido en la tubería',
      detail: '{{velocity}} ft/s supera {{maxVelocity}}. Use un diámetro mayor',
    },
    remedy: 'Use tubería de un diámetro mayor.',
  },
};
