export async function copyPdfFiles(_folder: string): Promise<void> {}
