// A phone's bundle already holds every screen.

export async function prefetchShell(): Promise<void> {}

export async function prefetchScreens(): Promise<void> {}
