/** Holds a picture in front of a page's camera, from its next load on. */
export async function showToCamera(page, png) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript((picture) => {
    // A blank page has no camera.
    if (!navigator.mediaDevices) return;
    navigator.mediaDevices.getUserMedia = async () => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${picture}` });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 640 });
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0, 640, 640), 100);
      return canvas.captureStream();
    };
  }, png.toString('base64'));
  await page.reload();
}

/** Fails each request for the camera with the browser's error of this name, until `mend` is called. */
export async function breakCamera(page, errorName) {
  await page.evaluate((name) => {
    const { mediaDevices } = navigator;
    const working = mediaDevices.getUserMedia;
    mediaDevices.getUserMedia = () => Promise.reject(new DOMException('No camera', name));
    globalThis.mendCamera = () => void (mediaDevices.getUserMedia = working);
  }, errorName);
  return { mend: () => page.evaluate(() => globalThis.mendCamera()) };
}
