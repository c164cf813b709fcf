export { DeleteAccountScreen } from './DeleteAccountScreen';
export { PrivacyScreen } from './PrivacyScreen';
