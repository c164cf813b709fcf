import { translated } from '@island-ride/core/language';

export const logText = translated({
  en: {
    title: 'Log of changes',
    search: 'Person or change',
    what: 'Change',
    who: 'Operator',
    when: 'When',
    formerOperator: 'A deleted account',
    none: 'Nothing has been changed yet',
    noneHint: 'Whatever an operator changes is listed here.',
    answers: { true: 'Yes', false: 'No' },
    empty: 'None',
    oldPhoto: 'Old photo',
    newPhoto: 'New photo',
    showMore: (count: number) => `Show ${count} more`,
  },
  es: {
    title: 'Registro de cambios',
    search: 'Persona o cambio',
    what: 'Cambio',
    who: 'Operador',
    when: 'Cuándo',
    formerOperator: 'Una cuenta eliminada',
    none: 'Aún no se ha cambiado nada',
    noneHint: 'Aquí aparece todo lo que cambia un operador.',
    answers: { true: 'Sí', false: 'No' },
    empty: 'Nada',
    oldPhoto: 'Foto anterior',
    newPhoto: 'Foto nueva',
    showMore: (count) => `Ver ${count} más`,
  },
});
