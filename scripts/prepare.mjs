// npm runs this to pack the package or install it from git, which both need a build, and also after a
// developer's own install, which must stay quick and must work without the build tools.
import { execSync } from "node:child_process";
import { realpathSync } from "node:fs";
import path from "node:path";

const startedIn = realpathSync(process.env.INIT_CWD ?? ".");
const isOwnInstall =
  !["pack", "publish"].includes(process.env.npm_command) &&
  !path.relative(process.cwd(), startedIn).startsWith("..");

// To standard error, since `npm pack` prints the tarball's name on standard output.
if (!isOwnInstall) execSync("npm run -s build", { stdio: ["ignore", process.stderr, process.stderr] });
