export const SERVER_PORT = 4000;
export const CAMERA_PORT = 4001;
export const APP_PORT = 8081;
