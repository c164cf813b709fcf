import { defineRefusals } from '../protocol';

export const operatorRefusals = defineRefusals({
  ALREADY_A_DRIVER: [409, 'That e-mail address is already on the list of drivers'],
  LAST_OPERATOR: [409, 'This is the last operator. Make another one first'],
  OPERATOR_CANNOT_BE_SUSPENDED: [409, 'Remove them as an operator before suspending them'],
  SUSPENDED_CANNOT_OPERATE: [409, 'Lift the suspension before making them an operator'],
});
