import { request as createHttpRequest } from 'node:http';

const READY_STATES = { unsent: 0, opened: 1, headersReceived: 2, loading: 3, done: 4 };

/**
 * The part of XMLHttpRequest that Firestore's React Native build uses. As on a phone, `responseText` grows while the
 * response arrives. Without that, Firestore waits for four round trips and then falls back to long polling.
 */
export class StreamingXmlHttpRequest {
  readyState = READY_STATES.unsent;
  status = 0;
  responseText = '';
  onreadystatechange = null;
  #request = null;
  #responseHeaders = {};

  open(method, url) {
    // A socket of its own: the emulator resets idle ones, which Firestore reports as "client is offline".
    this.#request = createHttpRequest(url, { method, agent: false });
    this.#request.on('response', (response) => this.#readResponse(response));
    this.#request.on('error', () => this.#reportFailure());
    this.#setReadyState(READY_STATES.opened);
  }

  setRequestHeader(name, value) {
    this.#request.setHeader(name, value);
  }

  send(body) {
    this.#request.end(body || undefined);
  }

  abort() {
    this.#reportFailure();
    this.#request.destroy();
  }

  getResponseHeader(name) {
    return this.#responseHeaders[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.#responseHeaders)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  #readResponse(response) {
    this.status = response.statusCode;
    this.#responseHeaders = response.headers;
    response.setEncoding('utf8');
    response.on('data', (text) => {
      this.responseText += text;
      this.#setReadyState(READY_STATES.loading);
    });
    response.on('end', () => this.#setReadyState(READY_STATES.done));
    response.on('error', () => this.#reportFailure());
    this.#setReadyState(READY_STATES.headersReceived);
  }

  #reportFailure() {
    if (this.readyState !== READY_STATES.done) {
      this.status = 0;
      this.#setReadyState(READY_STATES.done);
    }
  }

  #setReadyState(readyState) {
    if (this.readyState !== READY_STATES.done) {
      this.readyState = readyState;
      this.onreadystatechange?.();
    }
  }
}
