export { EditAccountScreen as default } from '../../src/screens/EditAccountScreen';
