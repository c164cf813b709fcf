export { startOperator } from './routes';
