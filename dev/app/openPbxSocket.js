/** Connects the fake softphone to the dev backend's fake PBX. */
export function openPbxSocket(url, { onMessage, onClose }) {
  const socket = new WebSocket(url);
  const opening = new Promise((resolve) => socket.addEventListener('open', resolve));
  socket.addEventListener('message', ({ data }) => onMessage(JSON.parse(data)));
  socket.addEventListener('close', onClose);

  return {
    sendMessage: (message) => opening.then(() => socket.send(JSON.stringify(message))),
    closeConnection() {
      socket.removeEventListener('close', onClose);
      opening.then(() => socket.close());
    },
  };
}
