import type { Translation } from '../en';

export const crews: Translation['crews'] = {
  title: 'Cuadrillas',
  subtitle: 'Una columna de la Agenda por cuadrilla',
  jobAssigned: 'Trabajo para su cuadrilla: {{job}}',
  emergencyAssigned: 'Urgencia para su cuadrilla: {{job}}',
  add: 'Agregar cuadrilla',
  emptyTitle: 'Agregue su primera cuadrilla',
  emptyMessage:
    'Cada cuadrilla tiene una columna en la Agenda, y sus miembros ven sus trabajos en Hoy. Si trabaja por su cuenta, no la necesita.',
  editCrew: 'Editar {{name}}',
  memberCount_zero: 'Aún sin miembros',
  memberCount_one: '{{count}} miembro',
  memberCount_other: '{{count}} miembros',
  noCrew: 'Sin cuadrilla',
  withoutCrew: 'Sin cuadrilla',
  withoutCrewHint: 'Toque para asignar',
  chooseCrew: 'Cuadrilla de {{name}}',
  archived: 'Archivadas',
  restore: 'Restaurar',
  editor: {
    newTitle: 'Nueva cuadrilla',
    editTitle: 'Editar cuadrilla',
    name: 'Nombre',
    defaultName: 'Cuadrilla {{number}}',
    color: 'Color',
    archive: 'Archivar cuadrilla',
    archiveTitle: '¿Archivar {{name}}?',
    archiveMessage:
      'Sus trabajos abiertos pasan a Sin asignar y sus miembros quedan sin cuadrilla. Los trabajos terminados conservan su historial.',
  },
  colors: {
    blue: 'Azul',
    orange: 'Naranja',
    green: 'Verde',
    purple: 'Morado',
    red: 'Rojo',
    pink: 'Rosa',
    olive: 'Olivo',
    slate: 'Gris',
  },
};
