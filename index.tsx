import "@/lib/i18n/intl-polyfills";

import { registerRootComponent } from "expo";

import { AppRoot } from "@/components/root/app-root";
import { createDeviceServices } from "@/lib/device/create-device-services";
import { launchRuntime } from "@/lib/runtime/runtime-loader";

const runtimeLoader = launchRuntime(createDeviceServices());

registerRootComponent(() => <AppRoot runtimeLoader={runtimeLoader} />);
