/** A phone reads codes with the system's own decoder. */
export async function prepareCodeReader(): Promise<void> {}
