export { RootNavigator as default } from '../src/screens/RootNavigator';
