export { DeletionScreen } from './DeletionScreen';
export { DeletionsScreen } from './DeletionsScreen';
export { EraseCallerScreen } from './EraseCallerScreen';
export { DeletionDeadlines, DeletionsEntry } from './home';
