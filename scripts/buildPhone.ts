import { exportApp } from "./expo";

exportApp(["android", "ios"], "../dist/phone");
