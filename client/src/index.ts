import { registerRootComponent } from "expo";
import "../global.css";
import { App } from "./App";
// Defines the task that the system runs with the app closed.
import "./services/alerts/backgroundCheck";
import { supportDeskInput } from "./services/deskInput";

supportDeskInput();
registerRootComponent(App);
