export { openBrowserAsync as openBrowserWindow } from "expo-web-browser";
