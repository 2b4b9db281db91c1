export { Memory as Bus } from "../memory/memory";
