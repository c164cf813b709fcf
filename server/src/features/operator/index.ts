export { isLastOperator, takeOperatorsTurn } from './operators';
export { startOperator } from './routes';
