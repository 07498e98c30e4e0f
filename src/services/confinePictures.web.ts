/**
 * Lets the page load pictures only from itself and our server. That also stops the probe image
 * which Firestore's transport fetches from www.google.com whenever a connection fails.
 */
export function confinePictures(serverUrl: string) {
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content = `img-src 'self' data: blob: ${new URL(serverUrl).origin}`;
  document.head.append(policy);
}
