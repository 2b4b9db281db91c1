export { OutlineMap as MapSurface } from "./OutlineMap";
