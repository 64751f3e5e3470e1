export { claimDevice } from './claimDevice.js';
export { getDeploymentCapabilities } from './getDeploymentCapabilities.js';
