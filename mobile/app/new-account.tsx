export { NewAccountScreen as default } from '../src/screens/NewAccountScreen';
