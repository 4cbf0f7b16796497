import { SetupError } from "./errors";

/** Runs an entry point. What the operator can put right is said plainly, with no stack. */
export function runProgram(program: () => Promise<void>): void {
  program().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
