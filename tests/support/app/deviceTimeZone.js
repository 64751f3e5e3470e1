/** Sets the phone's time zone until the end of the test. */
export function setDeviceTimeZone(timeZone) {
  globalThis.setDeviceTimeZone(timeZone);
}

/** Sets a time zone in which midnight is at least three hours away, so that the date cannot change during the test. */
export function setDaytimeTimeZone() {
  setDeviceTimeZone(new Date().getUTCHours() < 12 ? 'Asia/Tokyo' : 'America/Bogota');
}

afterEach(() => setDeviceTimeZone(process.env.TZ));
