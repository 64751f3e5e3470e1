const { fetch: sendRealRequest } = globalThis.nodeGlobals;

let interceptors = [];
let isNetworkAvailable = true;

function createNetworkError() {
  return new TypeError('Network request failed');
}

globalThis.fetch = async (url, options) => {
  if (!isNetworkAvailable) {
    throw createNetworkError();
  }
  const sendRequest = () => sendRealRequest(url, options);
  const operationName = String(url).endsWith('/runOperation') && JSON.parse(options.body).data.operationName;
  const interceptor = interceptors.find((candidate) => candidate.operationName === operationName);
  interceptors = interceptors.filter((candidate) => candidate !== interceptor);
  return interceptor ? interceptor.handleRequest(sendRequest) : sendRequest();
};

afterEach(() => {
  interceptors = [];
  isNetworkAvailable = true;
});

export function setNetworkAvailable(isAvailable) {
  isNetworkAvailable = isAvailable;
}

/** Passes the app's next call of an operation to `handleRequest(sendRequest)`, which returns the response. */
export function interceptOperation(operationName, handleRequest) {
  interceptors.push({ operationName, handleRequest });
}

export function dropNextRequest(operationName) {
  interceptOperation(operationName, () => Promise.reject(createNetworkError()));
}

export function dropNextResponse(operationName) {
  interceptOperation(operationName, async (sendRequest) => {
    await sendRequest();
    throw createNetworkError();
  });
}

/** Returns the function that lets the held request continue. */
export function holdNextRequest(operationName) {
  let releaseRequest;
  const release = new Promise((resolve) => {
    releaseRequest = resolve;
  });
  interceptOperation(operationName, (sendRequest) => release.then(sendRequest));
  return releaseRequest;
}
