export { PatientDetailScreen as default } from '../../src/screens/PatientDetailScreen';
