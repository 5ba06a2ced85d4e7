import { registerRootComponent } from "expo";

import { createPhone } from "@/device/phone";
import { Root } from "@/Root";

const phone = createPhone();

registerRootComponent(() => <Root device={phone} />);
