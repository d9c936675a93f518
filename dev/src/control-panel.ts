import { CAMERA_PORT } from "./ports";
import type { Faults } from "./server/faults";
import type { DevelopmentControls } from "./stand-ins/controls";

const CAMERA_URL = `http://127.0.0.1:${CAMERA_PORT}`;
const SERVER_DELAY_MS = 3_000;

/** The app's content is at most 720 px wide, so the panel fits beside it. With `?controls` it takes a row of its own. */
const PANEL_HTML = `
<style>
  #control-panel { display: none; padding: 6px; font: 13px/1.8 monospace; color: #ddd; background: #222; }
  #control-panel label { display: inline-block; margin-right: 8px; }
  #control-panel :is(button, select) { padding: 0 6px; color: #111; background: #ddd; }
  #control-panel output { display: block; }
  #control-panel[data-forced] { display: block; }
  body:has(#control-panel[data-forced]) { display: flex; flex-direction: column; }
  body:has(#control-panel[data-forced]) #root { min-height: 0; }
  @media (min-width: 1140px) { #control-panel { display: block; position: fixed; top: 8px; right: 8px; width: 180px; } }
</style>
<summary>Range controls</summary>
<form>
  <button type="button" name="fire">Fire</button>
  <button type="button" name="target">Fresh target</button>
  <label><input type="checkbox" name="bluetooth"> Drop Bluetooth</label>
  <label><input type="checkbox" name="camera"> Drop camera</label>
  <label><input type="checkbox" name="delay"> Server delay</label>
  <label>Server status <select name="status"><option>200<option>500<option>401</select></label>
  <output name="failure"></output>
</form>`;

export const installControlPanel = ({ bluetooth, demoServerUrl }: DevelopmentControls): void => {
  const panel = Object.assign(document.createElement("details"), { id: "control-panel", innerHTML: PANEL_HTML });
  panel.open = panel.toggleAttribute("data-forced", new URLSearchParams(window.location.search).has("controls"));
  document.body.append(panel);
  const getInput = (name: string): HTMLInputElement => panel.querySelector(`[name=${name}]`)!;

  const postCommand = (url: string, body?: object): void => {
    const headers = body && { "Content-Type": "application/json" };
    fetch(url, { method: "POST", headers, body: JSON.stringify(body) }).then(
      (response) => (getInput("failure").value = response.ok ? "" : `${url} returned ${response.status}`),
      () => (getInput("failure").value = `${url} is unreachable`),
    );
  };
  const postFaults = (): void => {
    const status = Number(getInput("status").value);
    postCommand(`${demoServerUrl}/dev/faults`, {
      delayMs: getInput("delay").checked ? SERVER_DELAY_MS : 0,
      status: status === 401 || status === 500 ? status : null,
    } satisfies Faults);
  };
  const postCameraLink = (): void => postCommand(`${CAMERA_URL}/link`, { isUp: !getInput("camera").checked });

  getInput("fire").onclick = () => {
    bluetooth.fireShot();
    postCommand(`${CAMERA_URL}/shot`);
  };
  getInput("target").onclick = () => postCommand(`${CAMERA_URL}/reset`);
  getInput("bluetooth").onchange = () =>
    getInput("bluetooth").checked ? bluetooth.dropLink() : bluetooth.restoreLink();
  getInput("camera").onchange = postCameraLink;
  getInput("delay").onchange = getInput("status").onchange = postFaults;
  // The servers keep their switches across a page reload, so opening the panel sets them to what it shows.
  panel.ontoggle = () => {
    postFaults();
    postCameraLink();
  };
};
