export { TodayScreen as default } from '../../src/screens/TodayScreen';
