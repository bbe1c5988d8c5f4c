/** A fault in the operator's input. Its message names the cause and, if there is one, the fix. */
export class ImportError extends Error {}
