export { RoleTabs as default } from '../../src/screens/RoleTabs';
