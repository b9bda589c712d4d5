import type {filters as english} from '../en/filters';

export const filters: typeof english = {
  template: 'Plantilla',
  status: 'Estado',
  excluded: 'Excluidos',
  archived: 'Archivada',
  clear: 'Quitar filtros',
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
