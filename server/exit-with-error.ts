/** Reports a failed start or command in one line, without a stack trace. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
