export { DayDetailScreen as default } from '../src/screens/DayDetailScreen';
