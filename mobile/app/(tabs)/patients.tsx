export { PatientsScreen as default } from '../../src/screens/PatientsScreen';
