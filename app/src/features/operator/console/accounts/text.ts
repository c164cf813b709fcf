import { translated } from '@island-ride/core/language';

export const accountsText = translated({
  en: {
    accounts: 'Accounts',
    account: 'Account',
    search: 'Name, e-mail or phone',
    show: 'Which accounts',
    only: { operators: 'Operators', suspended: 'Suspended' },
    noneHint: 'Try fewer words, or look through all accounts.',
    phone: 'Phone',
    joined: 'Joined',
    standing: 'Status',
    standings: { rider: 'Rider', driver: 'Driver', operator: 'Operator', suspended: 'Suspended' },
    driving: 'Open as a driver',
    addOperator: 'Add an operator',
    operatorEmail: 'E-mail address',
    operatorEmailHint: 'They sign in with it as usual. They need no account yet.',
    nowOperator: (name: string) => `${name} is now an operator`,
    promote: {
      label: 'Make operator',
      title: 'Make them an operator?',
      message: 'Operators see every booking and account, and can change everything in the console.',
    },
    demote: {
      label: 'Remove as operator',
      title: 'Remove this operator?',
      message: 'The console closes for them at once. Their account stays.',
    },
    demoteSelf: 'This is your own account. Only another operator can let you back in.',
    suspend: {
      label: 'Suspend account',
      title: 'Suspend this account?',
      message:
        'They can no longer book or drive, and rides that no driver has set off for are cancelled. A trip under way can finish.',
    },
    restore: 'Lift the suspension',
    deletionAsked: 'Asked for deletion',
    recordDeletion: {
      label: 'Record a deletion request',
      title: 'Have they asked for deletion?',
      message: 'Make sure that it was really them. Nothing is deleted until you complete it.',
    },
  },
  es: {
    accounts: 'Cuentas',
    account: 'Cuenta',
    search: 'Nombre, correo o tel.',
    show: 'Qué cuentas',
    only: { operators: 'Operadores', suspended: 'Suspendidas' },
    noneHint: 'Prueba con menos palabras o mira todas las cuentas.',
    phone: 'Teléfono',
    joined: 'Alta',
    standing: 'Estado',
    standings: {
      rider: 'Pasajero',
      driver: 'Conductor',
      operator: 'Operador',
      suspended: 'Suspendida',
    },
    driving: 'Abrir como conductor',
    addOperator: 'Añadir operador',
    operatorEmail: 'Correo electrónico',
    operatorEmailHint: 'Entra con él como siempre. No necesita tener cuenta.',
    nowOperator: (name) => `${name} ya es operador`,
    promote: {
      label: 'Nombrar operador',
      title: '¿Darle el rol de operador?',
      message:
        'Los operadores ven todas las reservas y cuentas, y pueden cambiar todo en la consola.',
    },
    demote: {
      label: 'Quitar como operador',
      title: '¿Quitar a este operador?',
      message: 'La consola se le cierra al instante. Su cuenta se conserva.',
    },
    demoteSelf: 'Es tu propia cuenta. Solo otro operador podrá devolverte el acceso.',
    suspend: {
      label: 'Suspender cuenta',
      title: '¿Suspender esta cuenta?',
      message:
        'Ya no podrá reservar ni conducir, y se cancelan los viajes sin un conductor en camino. Un viaje en curso puede terminar.',
    },
    restore: 'Levantar la suspensión',
    deletionAsked: 'Pidió la eliminación',
    recordDeletion: {
      label: 'Registrar solicitud de eliminación',
      title: '¿Pidió que se eliminen sus datos?',
      message: 'Comprueba que fue esa persona. No se elimina nada hasta que la completes.',
    },
  },
});
