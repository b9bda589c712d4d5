import type {deliverables as english} from '../en/deliverables';

export const deliverables: typeof english = {
  caption: 'Archivos para el cliente',
  new: 'Nuevo entregable',
  offline: 'Para generar, abrir y compartir archivos necesitas conexión.',
  volume: 'Tomo {{number}} de {{total}}',
  withdrawn: 'Estos archivos se retiraron porque un autor pidió eliminar sus datos.',
  defaultFilters: 'Todos los registros aprobados',
  regenerate: 'Generar de nuevo',
  empty: {
    title: 'Aún no hay entregables',
    file: {
      message: 'Los reportes se generan con registros aprobados. Empieza por capturar el primero.',
      action: 'Ir a Registros',
    },
    review: {
      message: 'Los reportes se generan con registros aprobados, y los tuyos esperan revisión.',
      action: 'Revisar registros',
    },
    generate: {
      message: 'Convierte los registros aprobados en un reporte, una hoja de cálculo o un mapa.',
      action: 'Nuevo entregable',
    },
  },
  format: {
    label: 'Formato',
    pdf: {name: 'PDF', content: 'Reporte'},
    xlsx: {name: 'XLSX', content: 'Hoja de cálculo'},
    kml: {name: 'KML', content: 'Mapa'},
  },
  status: {
    queued: 'En cola',
    running: 'Generando',
    done: 'Listo',
    failed: 'Error',
    withdrawn: 'Retirado',
  },
  form: {
    records: 'Registros a incluir',
    generate: 'Generar {{format}}',
    offline:
      'Los archivos se generan en el servidor. Conéctate para contar los registros y generar.',
  },
  preview: {
    failed: 'No se pudieron contar los registros',
    photos_one: '{{value}} foto',
    photos_other: '{{value}} fotos',
    noRecords: 'Ningún registro coincide, así que no hay nada que generar. Cambia los filtros.',
    tooManyRecords:
      'Coinciden {{value}} registros y un archivo admite hasta {{limit}}. Acota las fechas o el tramo.',
    unapproved: 'Estos filtros también incluyen registros sin aprobar.',
    awaitingReview: {
      title: 'Aún no hay registros aprobados',
      message: 'Aprueba los enviados en Registros o inclúyelos como están.',
      action: 'Incluir los enviados',
    },
    approvedOnly: 'Usar solo los aprobados',
    submitted_one: 'Queda fuera {{count}} registro por revisar.',
    submitted_other: 'Quedan fuera {{count}} registros por revisar.',
    returned_one: 'Queda fuera {{count}} registro devuelto.',
    returned_other: 'Quedan fuera {{count}} registros devueltos.',
    missingPhotos_one: 'Falta {{count}} foto por llegar.',
    missingPhotos_other: 'Faltan {{count}} fotos por llegar.',
    withoutCoordinates_one: '{{count}} registro no tiene coordenadas y se omitirá.',
    withoutCoordinates_other: '{{count}} registros no tienen coordenadas y se omitirán.',
    teamPending_one: 'Los teléfonos del equipo reportaron {{count}} elemento sin subir.',
    teamPending_other: 'Los teléfonos del equipo reportaron {{count}} elementos sin subir.',
    ownPending_one: 'Falta subir {{count}} cambio de este teléfono.',
    ownPending_other: 'Faltan por subir {{count}} cambios de este teléfono.',
  },
  notes: {
    records_without_coordinates_one: 'Se omitió {{count}} registro: no tiene coordenadas.',
    records_without_coordinates_other: 'Se omitieron {{count}} registros: no tienen coordenadas.',
    missing_photos_one: 'Falta {{count}} foto que aún no había llegado.',
    missing_photos_other: 'Faltan {{count}} fotos que aún no habían llegado.',
    records_deleted_one: 'Se eliminó {{count}} registro antes de generar el archivo.',
    records_deleted_other: 'Se eliminaron {{count}} registros antes de generar el archivo.',
  },
  file: {
    open: 'Abrir',
    share: 'Compartir',
    copyLink: 'Copiar enlace',
    downloading: 'Descargando el archivo',
  },
  link: {
    active: 'Enlace vigente hasta el {{date}}',
    expired: 'El enlace venció el {{date}}',
    revoked: 'Enlace revocado el {{date}}',
    copied: 'Enlace copiado',
    audience: 'Quien lo tenga puede abrir el archivo.',
    extend: 'Ampliar vigencia',
    extendDescription: 'El mismo enlace servirá un año a partir de hoy.',
    lostFileLinks_one: 'El enlace a “{{name}}” dejará de funcionar para todos los que lo tengan.',
    lostFileLinks_other:
      'Los enlaces a los {{count}} tomos de “{{name}}” dejarán de funcionar para todos los que los tengan.',
    lostPhotoLinks:
      'También los enlaces a las fotos dentro del archivo, aun en copias ya descargadas.',
  },
  revoke: {
    action: 'Revocar enlace',
    description: 'El archivo se queda aquí para tu equipo.',
    title: '¿Revocar el enlace?',
    message: 'No se puede deshacer.',
    confirm: 'Revocar',
  },
  delete: {
    title: '¿Eliminar este entregable?',
    message: 'Los registros y sus fotos se conservan.',
    withoutLinks:
      '“{{name}}” no tiene ningún enlace vigente. Los registros y sus fotos se conservan.',
    done: 'Entregable eliminado',
  },
};
