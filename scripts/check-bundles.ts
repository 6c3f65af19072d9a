/** Exports the Android and iOS Hermes bundles, and fails if one is too large or contains a dev/ module. */
import { exportBundles, MAX_BUNDLE_MB } from "@/scripts/phone-bundles";

const DEV_MODULE_PATTERN = /^\/?(dev|tests|e2e|scripts)\//;

for (const { platform, sizeMb, sourcePaths } of exportBundles(["android", "ios"])) {
  if (!sourcePaths.some((sourcePath) => /^\/?lib\/device\//.test(sourcePath))) {
    throw new Error(
      `The ${platform} source map lists no lib/device module, so its paths cannot be checked`,
    );
  }
  const devModulePaths = sourcePaths.filter((sourcePath) => DEV_MODULE_PATTERN.test(sourcePath));
  if (devModulePaths.length > 0)
    throw new Error(`The ${platform} bundle contains ${devModulePaths.join(", ")}`);
  if (sizeMb > MAX_BUNDLE_MB)
    throw new Error(`The ${platform} bundle is ${sizeMb} MB; the limit is ${MAX_BUNDLE_MB}`);
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB, ${sourcePaths.length} modules, none from dev/`,
  );
}
