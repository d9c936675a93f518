import "./src/devices/install-crypto";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/app";
import { createDeviceServices } from "./src/devices";

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
