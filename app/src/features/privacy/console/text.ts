import { translated } from '@island-ride/core/language';

const counted = (count: number, thing: string): string =>
  `${count} ${thing}${count === 1 ? '' : 's'}`;

const allCounted = (things: Record<string, number>): string[] =>
  Object.entries(things).flatMap(([thing, count]) => (count > 0 ? counted(count, thing) : []));

export const consoleText = translated({
  en: {
    requests: 'Deletion requests',
    requestsHint: "Deadlines, and callers' data",
    request: 'Deletion request',
    person: 'Person',
    asked: 'Asked on',
    deadline: 'Deadline',
    daysLeft: (days: number) => `${counted(days, 'day')} left`,
    dueToday: 'Due today',
    overdue: (days: number) => `${counted(days, 'day')} overdue`,
    hasAsked: (name: string) => `${name} asked for deletion`,
    none: 'Nobody is waiting to be deleted',
    noneHint: 'If someone asks at the office, record it on their account.',
    waitsFor: 'To settle first',
    waits: 'First settle what is listed above.',
    whatHappens:
      'Their rides are anonymised and everything else is deleted. Open bookings are cancelled, and the seats and stock go back. They are signed out and told by e-mail.',
    whose: 'Whose are these bookings under the same number?',
    whoseHint: 'Anybody can put any name and number in a profile, so ring the number and ask.',
    theirs: 'Theirs: erase them',
    anothers: "Someone else's: keep them",
    sayWhose: 'Say first whose the bookings under this number are.',
    records: (rides: number, orders: number) =>
      allCounted({ ride: rides, order: orders }).join(' and '),
    complete: 'Complete deletion',
    completeQuestion: (name: string) => ({
      title: `Delete ${name}?`,
      message: 'This cannot be undone.',
      label: 'Delete for good',
    }),
    erased: 'The data is deleted',
    eraseCaller: "Erase a caller's data",
    callerHint:
      'For someone who booked by phone, or whom a rider booked for. Ring the number back first, to be sure that it is theirs.',
    phone: 'Phone',
    find: 'Find bookings',
    noRecords: 'Nothing is stored under that number',
    noRecordsHint: 'If they have an account, record their request there.',
    erase: 'Erase',
    eraseQuestion: (phone: string) => ({
      title: `Erase ${phone}?`,
      message:
        'Rides are anonymised, orders are deleted and open bookings are cancelled. This cannot be undone.',
      label: 'Erase for good',
    }),
  },
  es: {
    requests: 'Solicitudes de eliminación',
    requestsHint: 'Plazos y datos de clientes sin cuenta',
    request: 'Solicitud de eliminación',
    person: 'Persona',
    asked: 'Solicitada el',
    deadline: 'Plazo',
    daysLeft: (days) => `Vence en ${counted(days, 'día')}`,
    dueToday: 'Vence hoy',
    overdue: (days) => `Venció hace ${counted(days, 'día')}`,
    hasAsked: (name) => `${name} pidió eliminar sus datos`,
    none: 'Nadie espera una eliminación',
    noneHint: 'Si alguien lo pide en la oficina, regístralo en su cuenta.',
    waitsFor: 'Por resolver antes',
    waits: 'Resuelve primero lo que está pendiente.',
    whatHappens:
      'Sus viajes se anonimizan y todo lo demás se elimina. Las reservas abiertas se cancelan y se liberan las plazas y existencias. Se cierra su sesión y se le avisa por correo.',
    whose: '¿De quién son estas reservas con el mismo número?',
    whoseHint:
      'Cualquiera puede poner otro nombre y número en su perfil: llama al número y pregunta.',
    theirs: 'Suyas: borrarlas',
    anothers: 'De otra persona: conservarlas',
    sayWhose: 'Indica primero de quién son las reservas con este número.',
    records: (rides, orders) => allCounted({ viaje: rides, pedido: orders }).join(' y '),
    complete: 'Completar la eliminación',
    completeQuestion: (name) => ({
      title: `¿Eliminar a ${name}?`,
      message: 'No se puede deshacer.',
      label: 'Eliminar para siempre',
    }),
    erased: 'Los datos se eliminaron',
    eraseCaller: 'Borrar a un cliente sin cuenta',
    callerHint:
      'Para quien reservó por teléfono, o para quien reservó otra persona. Llama antes a ese número para comprobar que es suyo.',
    phone: 'Teléfono',
    find: 'Buscar reservas',
    noRecords: 'No hay nada guardado con ese número',
    noRecordsHint: 'Si tiene cuenta, registra su solicitud allí.',
    erase: 'Borrar',
    eraseQuestion: (phone) => ({
      title: `¿Borrar ${phone}?`,
      message:
        'Los viajes se anonimizan, los pedidos se eliminan y las reservas abiertas se cancelan. No se puede deshacer.',
      label: 'Borrar para siempre',
    }),
  },
});
