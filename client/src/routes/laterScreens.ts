// One chunk for all of them: whatever two chunks share, Expo puts into the first load.
export { About } from "../screens/about/About";
export { Licences } from "../screens/licences/Licences";
export { Settings } from "../screens/settings/Settings";
