// The console talks to no host but its own server, so its errors stay in the browser's log.
export function startCrashReports(): void {}

export function reportCrash(error: unknown): void {
  console.error(error);
}
