/** A phone has no page policy. It loads only the addresses that the app itself builds. */
export function confinePictures(_serverUrl: string) {}
