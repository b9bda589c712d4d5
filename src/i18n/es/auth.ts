import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  title: 'Bienvenido a Tramo',
  tagline: 'Reportes de campo para contratos carreteros, con o sin señal.',
  language: 'Idioma',
  email: 'Correo',
  emailPlaceholder: 'nombre@empresa.com',
  emailInvalid: 'Escribe un correo, como nombre@empresa.com.',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  passwordHint: 'Al menos {{count}} caracteres.',
  passwordTooLong: 'La contraseña es demasiado larga. Usa una más corta.',
  name: 'Nombre completo',
  nameHint: 'Aparece en tus registros y reportes.',
  signIn: 'Iniciar sesión',
  forgotPassword: '¿Olvidaste tu contraseña?',
  useLink: 'Recibir un enlace de acceso',
  newUser: '¿Primera vez en Tramo?',
  createAccount: 'Crear cuenta',
  offline:
    'No tienes conexión. La necesitas para iniciar sesión; después, Tramo funciona sin ella.',
  accountClosed: 'Esta cuenta está cerrada y sus datos se están eliminando.',
  signOutReason: {
    sessionExpired:
      'Tu sesión terminó. Vuelve a entrar: lo que falta por subir sigue en este teléfono.',
    accountDeleted: 'Recibimos tu solicitud. Tus datos se eliminarán en un máximo de 30 días.',
  },
  request: {
    register: {
      title: 'Crea tu cuenta',
      message: 'Si te invitaron a un proyecto, usa el correo donde recibiste la invitación.',
    },
    signIn: {
      title: 'Entra sin contraseña',
      message: 'Te enviaremos por correo un enlace y un código de un solo uso.',
    },
    resetPassword: {
      title: 'Restablece tu contraseña',
      message: 'Te enviaremos un código por correo para elegir una nueva.',
    },
  },
  sendCode: 'Enviar código',
  checkEmail: 'Revisa tu correo',
  codeSent: 'Abre el enlace o escribe el código de 6 dígitos que enviamos a {{email}}.',
  code: 'Código',
  codeInvalid: 'Escribe los 6 dígitos del correo.',
  resendCode: 'Enviar otro código',
  codeResent: 'Te enviamos un código nuevo',
  submit: {register: 'Crear cuenta', signIn: 'Iniciar sesión', resetPassword: 'Guardar y entrar'},
  link: {
    register: 'Completa tu cuenta',
    signIn: 'Entra con tu enlace',
    resetPassword: 'Elige una nueva contraseña',
    message: 'Abriste el enlace de tu correo.',
    invalid: 'El enlace venció o ya se usó.',
    requestNew: 'Pedir un enlace nuevo',
    alreadySignedIn: 'Ya iniciaste sesión como {{email}}',
  },
  startup: {
    loadFailedTitle: 'No se pudieron abrir tus datos',
    loadFailedMessage:
      'No se borró nada. Revisa que el teléfono tenga espacio e inténtalo de nuevo.',
    crashTitle: 'Algo salió mal',
    crashMessage: 'Tu trabajo guardado sigue en este teléfono.',
    reload: 'Reabrir Tramo',
  },
};
