// A phone carries its own code, and is updated by installing a new one.
export function keepBuildOffline(): void {}

export function useNewBuildReady(): boolean {
  return false;
}

export function switchToNewBuild(): void {}
