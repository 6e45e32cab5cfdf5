/** A mistake in the operator's command. Its message is printed as it is, without redaction. */
export class CommandError extends Error {}
