export * from "./ammo-form";
export * from "./gun-form";
export * from "./GunAmmoFields";
export * from "./magazine-form";
export * from "./note-form";
export * from "./optic-form";
export * from "./range-form";
export * from "./suppressor-form";
