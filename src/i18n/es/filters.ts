import type {filters as english} from '../en/filters';

export const filters: typeof english = {
  template: 'Plantilla',
  status: 'Estado',
  excluded: 'Excluidos',
  archived: 'Archivada',
  clear: 'Quitar filtros',
  none: 'Todos los registros',
  agent: 'Agente',
  removedMember: 'Ya no es miembro',
  km: {
    label: 'Tramo',
    caption: 'Un trabajo a lo largo de un tramo cuenta si alguna parte cae en el rango.',
    from: 'Desde el km {{km}}',
    to: 'Hasta el km {{km}}',
  },
  catalog: {
    label: 'Valor de catálogo',
    chooseField: 'Elige un campo',
    unknownField: 'Campo eliminado',
    inactive: 'Desactivado',
  },
  date: {
    label: 'Fecha',
    basis: {label: 'Contar por', created: 'Fecha de creación', approved: 'Fecha de aprobación'},
    approvedRange: 'Aprobados: {{range}}',
    preset: {
      today: 'Hoy',
      last7Days: 'Últimos 7 días',
      last30Days: 'Últimos 30 días',
      thisMonth: 'Este mes',
      lastMonth: 'Mes pasado',
    },
    from: 'Desde',
    to: 'Hasta',
    any: 'Cualquier fecha',
    since: 'Desde el {{date}}',
    until: 'Hasta el {{date}}',
  },
  sort: {
    label: 'Ordenar por',
    newest: 'Más recientes',
    oldest: 'Más antiguos',
    kmAscending: 'Km ascendente',
    kmDescending: 'Km descendente',
  },
};
