export function keepOfflineCopy(): void {
  // A phone app is installed whole, and its store updates it.
}
