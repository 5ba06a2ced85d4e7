import type { Device } from "@/services/device";

import { createRequiredContext } from "./requiredContext";

export const [DeviceContext, useDevice] = createRequiredContext<Device>("device");
