import "./inactive-screens.css";
import { App } from "@cloverleaf/app";
import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";
import { installControlPanel } from "./control-panel";
import { createDevelopmentServices } from "./stand-ins";

// On by default on phones. It also hides the inactive tabs in a browser.
enableScreens();

const services = createDevelopmentServices();
installControlPanel(window.cloverleafDev);

registerRootComponent(() => <App services={services} />);
