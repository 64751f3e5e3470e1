import { defineSoftphoneContract } from '../../../tests/support/calls/defineSoftphoneContract.js';
import { createSoftphoneClient } from '../../../tests/support/calls/softphoneClients.js';
import { createFakePbx, FAKE_SIP_PASSWORD } from './createFakePbx.js';
import { createFakeSoftphoneGateway } from './createFakeSoftphoneGateway.js';

let pbx;

beforeEach(() => {
  pbx = createFakePbx({ postEvent: jest.fn() });
});

afterEach(() => pbx.stopTimers());

defineSoftphoneContract({
  defineTest: test,
  createClient: (extension) =>
    createSoftphoneClient(createFakeSoftphoneGateway(pbx.openConnection), { extension, password: FAKE_SIP_PASSWORD }),
  ringExtension: (call) => pbx.ringExtension(call),
  getReceivedDigits: () => pbx.listCalls()[0].digits,
  isHearingAudio: () => pbx.listCalls().every(({ isHeld, isMuted }) => !isHeld && !isMuted),
});
