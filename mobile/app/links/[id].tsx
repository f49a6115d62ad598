export { LinksScreen as default } from '../../src/screens/LinksScreen';
