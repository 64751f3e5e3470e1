// These modules register hooks on their first import. Imported here, the hooks apply to every member.
import '../support/app/devBackend';
import '../support/app/deviceTimeZone';
import '../support/app/launchSoftphone';
import '../support/app/network';
import '../support/app/phone';

import { listBatchMembers } from './listBatchMembers.cjs';

describe.each(listBatchMembers(__filename))('%s', (memberPath) => {
  jest.requireActual(memberPath);
});
