import { createMember, createWorkspace } from '../../../dev/seed/factories';
import { getFakeBusiness } from '../../../dev/servers/meta/fakeBusinesses';
import { createBusinessId } from '../createOAuthFixture';
import { services } from './devBackend';
import { launchSignedIn } from './phone';

/** Signs in the only user of a workspace without channels. The consent page will grant the accounts of `business`. */
export async function launchEmptyWorkspace() {
  const workspaceRef = await createWorkspace(services);
  const phone = await launchSignedIn(await createMember(services, workspaceRef, { role: 'admin' }));
  const businessId = createBusinessId();
  phone.adapters.oauthBrowser.controls.setAnswer({ businessId });

  return {
    phone,
    business: getFakeBusiness(businessId),
    listChannels: async () => (await workspaceRef.collection('channels').get()).docs.map((channel) => channel.data()),
  };
}
