import type { operatorRefusals } from '@island-ride/core/operator';
import type { Wordings } from './wordings';

export const operator: Wordings<typeof operatorRefusals> = {
  en: {
    ALREADY_A_DRIVER: 'That e-mail address is already on the list of drivers. Edit them there.',
    LAST_OPERATOR: 'This is the last operator. Make another one first.',
    OPERATOR_CANNOT_BE_SUSPENDED: 'Remove them as an operator before suspending them.',
    SUSPENDED_CANNOT_OPERATE: 'Lift the suspension before making them an operator.',
  },
  es: {
    ALREADY_A_DRIVER: 'Ese correo ya está en la lista de conductores. Edítalo allí.',
    LAST_OPERATOR: 'Es el último operador. Nombra a otro primero.',
    OPERATOR_CANNOT_BE_SUSPENDED: 'Quítale el rol de operador antes de suspender su cuenta.',
    SUSPENDED_CANNOT_OPERATE: 'Levanta la suspensión antes de darle el rol de operador.',
  },
};
