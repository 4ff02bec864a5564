import type { auth as english } from '@/lib/base/i18n/en/auth'
import type { Texts } from '@/lib/base/i18n/texts'

export const auth: Texts<typeof english> = {
  taglines: {
    signIn: 'Tus cámaras y timbres, en tu propio servidor.',
    signUp: 'Una cuenta para toda la casa. Cada teléfono inicia sesión en ella.',
    code: 'Inicia sesión con un código de un solo uso, enviado por correo.',
    reset: 'Elige una contraseña nueva con un código enviado por correo.',
  },
  server: 'Dirección del servidor',
  serverHint: 'La dirección que muestra tu servidor al arrancar.',
  serverProblems: {
    malformed: 'Escribe una dirección como 192.168.1.20:8080 o https://casa.example.com.',
    insecure: 'Fuera de la red de tu casa, la dirección debe empezar por https://.',
  },
  localNetwork:
    'Si tu servidor está en esta red wifi, comprueba en Ajustes que Home Camera tiene activado Red local.',
  email: 'Correo electrónico',
  password: 'Contraseña',
  passwordHint: 'Al menos {{limit}} caracteres.',
  reveal: 'Mostrar caracteres',
  conceal: 'Ocultar caracteres',
  invitation: 'Código de invitación',
  invitationHint: 'Tu servidor lo muestra la primera vez que arranca.',
  newPassword: 'Contraseña nueva',
  code: 'Código',
  codeSent:
    'Si {{email}} tiene una cuenta, recibirá un código. Es válido durante {{minutes}} minutos.',
  codeRenewed:
    'Si {{email}} tiene una cuenta, recibirá un código nuevo. Los anteriores ya no sirven.',
  codeHints: {
    smtp: '¿No llega? Mira en el correo no deseado. Si no se pudo enviar, el registro del servidor dice por qué.',
    outbox: 'Este servidor no envía correo. Guarda el código en su carpeta outbox.',
  },
  codeLength: 'El código tiene {{digits}} dígitos.',
  newCode: 'Pedir otro código',
  submit: {
    signIn: 'Iniciar sesión',
    signUp: 'Registrarse',
    askForCode: 'Enviar código',
    code: 'Iniciar sesión',
    reset: 'Guardar contraseña',
  },
  ways: {
    signIn: 'Volver al inicio de sesión',
    signUp: 'Crear una cuenta',
    code: 'Entrar con un código',
    reset: '¿Olvidaste la contraseña?',
  },
  notifications: {
    title: 'Notificaciones',
    allowed: 'Permitidas',
    askable: 'Aún sin permitir',
    refused: 'Bloqueadas',
    unavailable: 'No disponibles aquí',
    ask: 'Permitir',
    browserSettings: 'Permítelas en los ajustes del navegador para este sitio.',
    needsHttps: 'El navegador debe admitirlas y conectarse a tu servidor por HTTPS.',
  },
  deletion: {
    open: 'Eliminar cuenta',
    title: '¿Eliminar esta cuenta?',
    message:
      'Sus dispositivos, ajustes y alertas se eliminan del servidor, y se cierra la sesión en todos los teléfonos. No se puede deshacer.',
    captures:
      'También se eliminan sus capturas de este teléfono. Guárdalas antes si quieres conservarlas.',
    confirm: 'Eliminar para siempre',
    asked: 'Esperando a que el servidor confirme la eliminación…',
    unconfirmed:
      'Aún no se sabe si la cuenta se eliminó. Sus capturas siguen en este teléfono hasta que el servidor lo confirme.',
    done: 'La cuenta se ha eliminado.',
  },
  left: {
    title: 'Capturas de sesiones anteriores',
    unknownAccount: 'Cuenta desconocida',
    locked:
      'Inicia sesión con esta cuenta para ver estas capturas. Para guardarlas o eliminarlas sin ella, escribe la última contraseña que se usó en este teléfono.',
    unlocked: 'Desbloqueadas. Ya puedes guardar o eliminar estas capturas.',
    noPassword:
      'Inicia sesión con esta cuenta para ver o guardar estas capturas. Este teléfono no conoce su contraseña, así que sin iniciar sesión solo se pueden eliminar.',
    password: 'Contraseña de esta cuenta',
    unlock: 'Desbloquear',
    wrong: 'Esa no es la última contraseña que se usó aquí.',
    paused: 'Demasiados intentos. Espera un minuto.',
    unprotected:
      'Este teléfono no conoce tu contraseña. Cuando termine esta sesión, quien lo tenga podrá eliminar tus capturas, y para guardarlas habrá que iniciar sesión de nuevo.',
    protect: 'Proteger con mi contraseña',
    protected: 'Tus capturas están protegidas',
  },
  account: {
    signedInAs: 'Sesión iniciada como',
    name: 'Nombre',
    saveName: 'Guardar nombre',
    nameSaved: 'Nombre guardado',
    language: 'Idioma',
    server: 'Servidor',
    connected: 'Conectado',
    unreachable: 'Sin conexión',
    version: 'Home Camera {{version}}',
    signOut: 'Cerrar sesión',
    signOutAnyway: 'Salir de todos modos',
    waitingTitle: 'Aún hay capturas en una cámara',
    waiting_one:
      '1 captura aún no ha llegado a este teléfono. No cierres la sesión hasta que llegue, o podría perderse.',
    waiting_other:
      '{{count}} capturas aún no han llegado a este teléfono. No cierres la sesión hasta que lleguen, o podrían perderse.',
  },
}
