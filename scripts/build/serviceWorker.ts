export async function buildServiceWorker(_folder: string): Promise<void> {}
