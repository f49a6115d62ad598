export { SetPasswordScreen as default } from '../src/screens/SetPasswordScreen';
