export { NotFoundRedirect as default } from '../src/screens/NotFoundRedirect';
