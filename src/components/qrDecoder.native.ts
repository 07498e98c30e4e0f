/** A phone's camera module decodes by itself. */
export function prepareQrDecoder() {}
