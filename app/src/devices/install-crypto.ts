import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto. Row ids and encryption keys need this one function of it.
globalThis.crypto ??= { getRandomValues } as Crypto;
