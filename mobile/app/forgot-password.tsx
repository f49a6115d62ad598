export { ForgotPasswordScreen as default } from '../src/screens/ForgotPasswordScreen';
