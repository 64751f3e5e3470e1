const FILE_SOURCES = [
  { source: 'camera', icon: 'camera', tone: 'danger' },
  { source: 'gallery', icon: 'images', tone: 'info' },
  { source: 'documents', icon: 'document-text', tone: 'warning' },
];

/** Returns the AttachSheet tiles that call `pickFiles(source)`. */
export function listFileSourceTiles(t, pickFiles) {
  return FILE_SOURCES.map(({ source, ...tile }) => ({
    ...tile,
    label: t(`attachments.sources.${source}`),
    onPress: () => pickFiles(source),
  }));
}
