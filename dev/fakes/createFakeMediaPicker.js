/** Every picker returns the files that `controls.selectFiles` was last given, once. */
export function createFakeMediaPicker() {
  let selectedFiles = [];
  let isCameraAllowed = true;
  const takeSelectedFiles = async () => selectedFiles.splice(0);

  return {
    requestCameraPermission: async () => isCameraAllowed,
    takePhoto: takeSelectedFiles,
    pickFromGallery: takeSelectedFiles,
    pickSingleDocument: takeSelectedFiles,
    pickDocuments: takeSelectedFiles,

    controls: {
      selectFiles(files) {
        selectedFiles = [...files];
      },
      denyCamera() {
        isCameraAllowed = false;
      },
    },
  };
}
