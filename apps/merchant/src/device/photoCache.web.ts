/** The service worker keeps them. On plain HTTP there is no worker, and no such cache. */
export function forgetPhotos(): void {
  void globalThis.caches?.delete('photos');
}
