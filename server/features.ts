import { accountRoutes } from "./accounts/routes";
import type { Feature } from "./context";
import { healthRoutes } from "./health/routes";

export const FEATURES: Feature[] = [healthRoutes, accountRoutes];
