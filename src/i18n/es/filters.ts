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
    caption: 'Un trabajo con km inicial y final cuenta si alguna parte cae en este tramo.',
    from: 'Desde el km {{km}}',
    to: 'Hasta el km {{km}}',
  },
  catalog: {
    label: 'Catálogo',
    chooseField: 'Elige un campo',
    unknownField: 'Campo eliminado',
    inactive: 'Inactivo',
  },
  date: {
    label: 'Fecha',
    basis: {label: 'Tipo de fecha', created: 'De captura', approved: 'De aprobación'},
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
    any: 'Sin límite',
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
