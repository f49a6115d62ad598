export { AdminScreen as default } from '../../src/screens/AdminScreen';
