export { ThresholdsScreen as default } from '../../src/screens/ThresholdsScreen';
