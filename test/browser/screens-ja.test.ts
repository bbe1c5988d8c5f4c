import { defineScreenTests } from '../screens/define-screen-tests';

await defineScreenTests('ja');
