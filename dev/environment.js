// The dev backend uses consecutive ports from one base port, which is also the dev console's.

export const PROJECT_ID = 'demo-dostika';
export const REGION = 'us-central1';
export const DEFAULT_BASE_PORT = 4600;
export const LOOPBACK_HOST = '127.0.0.1';
export const GRAPH_API_VERSION = 'v27.0';
export const FAKE_AI_KEY = 'development-ai-key';

export const DEV_SETTINGS = {
  encryptionKey: 'development-encryption-key-0123456789',
  metaAppId: '900100200300',
  metaAppSecret: 'development-meta-app-secret',
  metaVerifyToken: 'development-meta-verify-token',
  whatsappConfigId: '900400500600',
};

const PORT_NAMES = [
  'console',
  'auth',
  'firestore',
  'functions',
  'firestoreWebSocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'meta',
  'smtp',
  'pbx',
  'ai',
];

export function getPorts(basePort) {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index]));
}

export function getUrls(basePort, host = LOOPBACK_HOST) {
  const ports = getPorts(basePort);
  return {
    consoleUrl: `http://${host}:${ports.console}`,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreUrl: `http://${host}:${ports.firestore}`,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`,
    hubUrl: `http://${host}:${ports.hub}`,
    aiUrl: `http://${host}:${ports.ai}`,
    pbxUrl: `ws://${host}:${ports.pbx}`,
    smtpUrl: `smtp://${host}:${ports.smtp}`,
    metaUrl: `http://${host}:${ports.meta}`,
  };
}

export function getBasePort() {
  return Number(process.env.DOSTIKA_BASE_PORT ?? DEFAULT_BASE_PORT);
}
