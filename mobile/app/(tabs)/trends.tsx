export { TrendsScreen as default } from '../../src/screens/TrendsScreen';
