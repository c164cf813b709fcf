export { RideIncidents } from './RideIncidents';
export { SafetyAttention } from './SafetyAttention';
export { SafetyMenu } from './SafetyMenu';
export { EmergenciesScreen, ReportsScreen } from './IncidentScreens';
