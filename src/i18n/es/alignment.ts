import type {alignment as english} from '../en/alignment';

export const alignment: typeof english = {
  title: 'Trazo',
  previewTitle: 'Revisa el trazo',
  notSaved: 'Sin guardar',
  unavailable: 'Solo los administradores del proyecto cambian el trazo.',
  offline: 'Para cambiar el trazo necesitas conexión.',
  introduction: {
    title: 'El GPS calcula el cadenamiento',
    message: 'Sube el trazo de la carretera una vez y nadie tendrá que adivinar el km.',
    file: {title: 'Elige el trazo', message: 'Un archivo KML, KMZ, GeoJSON o GPX de hasta 20 MB.'},
    posts: {
      title: 'Agrega postes de kilometraje',
      message: 'Opcional. Con ellos, el km coincide con las señales del camino.',
    },
    automatic: {
      title: 'Los registros reciben su km',
      message: 'Y el lado del camino, incluso sin señal.',
    },
  },
  chooseFile: 'Elegir archivo',
  unnamedFile: 'Archivo elegido',
  change: 'Cambiar',
  replace: 'Reemplazar',
  reading: 'Leyendo el archivo…',
  downloading: 'El trazo aún no está en este teléfono. Llega con la próxima sincronización.',
  save: 'Guardar trazo',
  saved: 'Trazo guardado',
  savedMessage: 'Los teléfonos lo reciben al sincronizar.',
  replacementNote: 'Reemplaza el trazo actual. Los registros existentes conservan su km.',
  map: 'Mapa del trazo',
  direction: 'El km aumenta',
  directions: {
    north: 'Hacia el norte',
    northeast: 'Hacia el noreste',
    east: 'Hacia el este',
    southeast: 'Hacia el sureste',
    south: 'Hacia el sur',
    southwest: 'Hacia el suroeste',
    west: 'Hacia el oeste',
    northwest: 'Hacia el noroeste',
  },
  flip: 'Invertir sentido',
  calibration: 'Calibrado con',
  calibratedByPosts: '{{value}} postes',
  calibratedByRange: 'Km del proyecto',
  stale: {
    title: 'Cambiaron los km del proyecto',
    message: 'Este trazo usa los anteriores. Reemplázalo con el mismo archivo para actualizarlo.',
  },
  removal: {
    title: '¿Quitar el trazo?',
    message:
      'Los agentes tendrán que escribir el km de los registros nuevos. Los existentes conservan el suyo.',
    done: 'Se quitó el trazo',
  },
  routes: {
    title: '¿Cuál es tu carretera?',
    caption: 'El archivo tiene ramales, dos cuerpos o caminos separados. Elige uno para revisarlo.',
    numberedName: 'Opción {{number}}',
  },
  posts: {
    title: 'Postes de kilometraje',
    source: {none: 'Opcional, para un km exacto', file: 'Del archivo', pasted: 'Pegados'},
    add: 'Pegar',
    instructions: 'Copia las filas de una hoja de cálculo, un poste por fila, y pégalas aquí.',
    columns: 'Km, latitud, longitud',
    hint: 'Reemplazan los postes que traiga el archivo.',
  },
  issues: {
    title_one: '{{count}} poste no concuerda',
    title_other: '{{count}} postes no concuerdan',
    caption: 'Revisa el km y las coordenadas en tu lista de postes.',
    used: 'Se usa',
    unused: 'Se omite',
    off_line: 'A más de 100 m del trazo.',
    out_of_order: 'No está entre el poste anterior y el siguiente.',
    spacing: 'A más de 100 m de donde lo ubican los postes contiguos.',
  },
  fix: {
    chooseFile: 'Elegir otro archivo',
    editPosts: 'Corregir los postes',
    editRange: 'Editar los km del proyecto',
    retry: 'Reintentar',
  },
  errors: {
    previewFailed: 'No se pudo revisar el archivo',
    position: 'Busca cerca de {{position}}.',
    unsupported_format: {
      title: 'No se puede leer este archivo',
      message: 'Está dañado o tiene otro formato. Expórtalo como KML, KMZ, GeoJSON o GPX.',
    },
    no_line: {
      title: 'El archivo no tiene ninguna línea',
      message: 'Solo tiene puntos o áreas. Dibuja la carretera como ruta y expórtala.',
    },
    too_large: {
      title: 'El archivo es demasiado grande',
      message: 'El límite es de 20 MB sin comprimir. Exporta solo la carretera, sin imágenes.',
    },
    too_many_vertices: {
      title: 'La línea tiene demasiados puntos',
      message: 'El límite es de 200,000. Simplifícala o exporta solo el tramo del contrato.',
    },
    invalid_coordinates: {
      title: 'Las coordenadas no están en grados',
      message: 'Pueden ser UTM. Exporta de nuevo el archivo en latitud y longitud (WGS 84).',
    },
    gap: {
      title: 'El trazo está interrumpido',
      message: 'Hay {{distance}} entre dos partes de la carretera. Dibuja la parte que falta.',
    },
    branch: {
      title: 'Las líneas forman una red',
      message: 'Hay demasiados ramales o un circuito. Borra las líneas que no son tu carretera.',
    },
    overlap: {
      title: 'La línea regresa sobre sí misma',
      message: 'Un mismo lugar tendría dos km, como en una ida y vuelta. Deja un solo sentido.',
    },
    route_required: {
      title: 'El archivo tiene varias rutas',
      message: 'Primero elige la ruta de tu carretera.',
    },
    invalid_posts: {
      title: 'No se pueden leer los postes',
      message: 'Pega hasta 5,000 filas, cada una con km, latitud y longitud.',
      lineMessage:
        'La línea {{lineNumber, identifier}}, “{{text}}”, no es un km con latitud y longitud en grados. Corrígela o bórrala.',
    },
    posts_off_line: {
      title: 'Los postes no están sobre este trazo',
      message:
        'Menos de dos quedan a 100 m o menos. Revisa que sean de esta carretera y que la latitud y la longitud no estén invertidas.',
    },
    posts_inconsistent: {
      title: 'Los postes no corresponden al trazo',
      message:
        'La mitad o más no concuerda con las distancias. Revisa que estén en km, no en metros, y que su numeración no se reinicie.',
    },
    calibration_required: {
      title: 'Falta indicar en qué km empieza el trazo',
      message:
        'Pega al menos dos postes de kilometraje o indica el km inicial y final del proyecto.',
    },
    range_mismatch: {
      title: 'El trazo no coincide con los km del proyecto',
      message:
        'El trazo mide {{distance}}, pero el proyecto abarca los km {{range}}. Corrige los km, recorta el trazo a ese tramo o pega postes de kilometraje.',
    },
  },
  current: {
    prompt: '¿En qué km estoy?',
    recent: 'Estás en el km {{km}}',
    past: 'Estabas en el km {{km}}',
    detail: '{{time}} · GPS ±{{meters}} m',
    too_far: {title: 'Estás fuera de esta carretera', detail: 'A más de {{meters}} m del trazo.'},
    inaccurate: {
      title: 'El GPS no tiene suficiente precisión',
      detail: 'Su error supera los {{meters}} m. Toca para reintentar.',
    },
    noFix: {title: 'Sin señal de GPS', detail: 'Toca para reintentar a cielo abierto.'},
    switchedOff: {title: 'La ubicación está desactivada', detail: 'Actívala y toca aquí.'},
    denied: {title: 'Sin permiso de ubicación', detail: 'Toca para permitirla.'},
  },
};
