import "@/lib/i18n/intl-polyfills";

import { registerRootComponent } from "expo";

import { AppRoot } from "@/components/root/app-root";
import { excludeDatabaseFromBackups } from "@/lib/device/backup-exclusion";
import { createDeviceServices } from "@/lib/device/create-device-services";
import { logError } from "@/lib/logging/log-error";
import { launchRuntime } from "@/lib/runtime/runtime-loader";

excludeDatabaseFromBackups().catch(logError);
const runtimeLoader = launchRuntime(createDeviceServices());

registerRootComponent(() => <AppRoot runtimeLoader={runtimeLoader} />);
