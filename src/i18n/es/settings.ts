import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  account: 'Cuenta',
  changeName: 'Cambiar nombre',
  nameSaved: 'Nombre guardado',
  changePassword: 'Cambiar contraseña',
  currentPassword: 'Contraseña actual',
  currentPasswordWrong: 'Esta no es tu contraseña actual.',
  passwordNotice: 'Se cerrará la sesión en tus otros dispositivos.',
  passwordSaved: 'Contraseña actualizada',
  preferences: 'Preferencias',
  language: 'Idioma',
  deviceLanguage: 'El del teléfono',
  photoQuality: 'Calidad de foto',
  quality: {
    high: {label: 'Alta', description: '1,920 px. Ideal para reportes impresos.'},
    low: {label: 'Baja', description: '1,280 px. Se envía más rápido con poca señal.'},
  },
  wifiOnly: 'Sincronizar solo con wifi',
  wifiOnlyDescription: 'Ahorra datos móviles.',
  storage: {
    title: 'Almacenamiento',
    pending: 'Fotos sin enviar',
    cached: 'Archivos descargados',
    free: 'Libre en este teléfono',
    clear: 'Borrar archivos descargados',
    clearDescription: 'Las fotos sin enviar se conservan.',
    cleared: 'Se borraron los archivos descargados',
  },
  version: 'Tramo versión {{version}}',
  privacy: {
    title: 'Tu ubicación y tus fotos',
    collected:
      'Tramo recopila las fotos que agregas y tu ubicación en ese momento. No te rastrea en segundo plano.',
    shared:
      'Llegan al equipo de tu proyecto y pueden compartirse con terceros, como el cliente, en reportes y enlaces.',
    deletion: 'Puedes solicitar la eliminación de tus datos en Ajustes.',
    accept: 'Entendido',
    decline: 'Ahora no',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    nothingPending: 'Todo tu trabajo ya se envió. Necesitarás conexión para volver a entrar.',
    pending:
      'Falta enviar: {{items}}. Se queda en el teléfono y solo se enviará cuando vuelvas a entrar.',
  },
  deletion: {
    action: 'Solicitar eliminación de datos',
    title: 'Eliminar tus datos',
    summary:
      'Tu cuenta se cierra y sales de todos los proyectos de inmediato. El {{date}} se eliminan tus registros, sus fotos y los entregables que los contienen.',
    notice: 'Se avisa por correo a los administradores de cada proyecto.',
    pending: 'Falta enviar: {{items}}. Se perderá.',
    impact: 'Qué se eliminará',
    noProjects: 'No tienes registros en ningún proyecto. Solo se eliminará tu cuenta.',
    records: 'Registros',
    photos: 'Fotos',
    deliverables: 'Entregables',
    soleAdministrator: 'Eres el único administrador de este proyecto.',
    goToMembers: 'Ir a Miembros',
    loadFailed: 'No se pudo cargar el detalle',
    confirmTitle: '¿Eliminar tu cuenta y tus datos?',
    confirmMessage: 'No podrás volver a iniciar sesión. No se puede deshacer.',
    confirm: 'Eliminar mis datos',
    rejectedTitle: 'Primero transfiere el rol',
    rejectedMessage:
      'Eres el único administrador de “{{name}}”. Nombra a otro administrador y vuelve a solicitarlo.',
  },
};
