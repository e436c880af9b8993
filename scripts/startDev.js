import { runExpo } from "./runExpo.js";

runExpo(["start", "dev", "--web", ...process.argv.slice(2)]);
