export { AlertsScreen as default } from '../../src/screens/AlertsScreen';
