export { ConsoleScreen } from './home/ConsoleScreen';
