import type {members as english} from '../en/members';

export const members: typeof english = {
  title: 'Miembros',
  activeCount_one: '{{count}} persona trabaja en este proyecto',
  activeCount_other: '{{count}} personas trabajan en este proyecto',
  self: '{{name}} (tú)',
  status: {active: 'Activos', invited: 'Invitados', removed: 'Dados de baja'},
  role: 'Rol',
  roleDescription: {
    agent: 'Captura registros y solo ve los suyos.',
    supervisor: 'Revisa todos los registros y genera entregables.',
    admin: 'También administra plantillas, catálogos y miembros.',
  },
  lastSync: 'Sincronizó {{time}}',
  neverSynced: 'Aún no sincroniza',
  pending_one: '{{count}} sin enviar',
  pending_other: '{{count}} sin enviar',
  aloneTitle: 'Suma a tu cuadrilla',
  aloneMessage: 'Invita agentes para capturar registros y supervisores para revisarlos.',
  transferTitle: 'Transfiere el rol de administrador',
  transferMessage:
    'Elige a un miembro activo y cambia su rol a Administrador. Después solicita de nuevo la eliminación.',
  invite: {
    open: 'Invitar miembro',
    title: 'Invitar a un miembro',
    send: 'Enviar invitación',
    sent: 'Invitación enviada',
    offline: 'Para invitar necesitas conexión.',
    resend: 'Reenviar invitación',
    again: 'Invitar de nuevo',
    cancel: 'Cancelar invitación',
    cancelled: 'Invitación cancelada',
  },
  changeRole: 'Cambiar rol',
  roleChanged: 'El rol cambió a {{role}}',
  demoteSelfTitle: '¿Dejar el rol de administrador?',
  demoteSelfMessage: 'Solo otro administrador podrá devolvértelo.',
  lastAdministratorTitle: 'Eres el único administrador',
  remove: {
    action: 'Dar de baja',
    device: 'Su teléfono',
    title: '¿Dar de baja a {{name}}?',
    message: 'Pierde el acceso de inmediato. Sus registros se conservan, con su nombre.',
    pending_one:
      'Su teléfono reportó {{count}} elemento sin enviar. No podrá enviarlo tras la baja.',
    pending_other:
      'Su teléfono reportó {{count}} elementos sin enviar. No podrá enviarlos tras la baja.',
    done: 'Se dio de baja a {{name}}',
  },
  leave: {
    title: '¿Salir de este proyecto?',
    message: 'Tus registros se conservan. Para volver necesitarás otra invitación.',
    pending_one: 'Falta enviar {{count}} elemento. Sincroniza antes de salir.',
    pending_other: 'Falta enviar {{count}} elementos. Sincroniza antes de salir.',
    confirm: 'Salir',
    done: 'Saliste del proyecto',
  },
};
