// `npm test` starts a backend for each Jest worker. Without the list, tests use the running dev backend.
const basePorts = process.env.DOSTIKA_WORKER_BASE_PORTS?.split(',');

if (basePorts) {
  process.env.DOSTIKA_BASE_PORT = basePorts[Number(process.env.JEST_WORKER_ID) % basePorts.length];
}
