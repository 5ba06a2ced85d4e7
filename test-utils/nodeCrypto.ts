// Replaces expo-crypto for tests that run in plain Node.
export { randomUUID } from "node:crypto";
