import { createRoot } from "react-dom/client";
import { App } from "./App";
import "./kiosk.css";
import { adoptLink } from "./setup";
import { applyTheme } from "./theme";

applyTheme();
adoptLink();
window.addEventListener("hashchange", () => adoptLink() && location.reload());
createRoot(document.getElementById("root")!).render(<App />);
