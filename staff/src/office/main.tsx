import { createRoot } from "react-dom/client";
import { App } from "./App";
import { language } from "./language/text";

document.documentElement.lang = language;
createRoot(document.getElementById("root")!).render(<App />);
