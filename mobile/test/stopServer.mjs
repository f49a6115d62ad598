export { cleanUp as default } from '../../server/test/support/machine.ts';
