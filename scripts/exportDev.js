import { runExpo } from "./runExpo.js";

runExpo(["export", "--platform", "web", "--output-dir", "dist", "dev"]);
