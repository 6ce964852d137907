/** Something that whoever runs the server can put right. The command prints its message and no stack. */
export class OperatorError extends Error {}

export class FolderInUseError extends OperatorError {}
