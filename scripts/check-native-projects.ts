/** Generates the Android and iOS projects in build/native, and checks their configuration. It needs no SDK. */
import { checkAndroidProject } from "@/scripts/native-checks/android-checks";
import { generateNativeProjects } from "@/scripts/native-checks/generated-project";
import { checkIosProject } from "@/scripts/native-checks/ios-checks";

async function checkNativeProjects(): Promise<void> {
  generateNativeProjects();
  const resultsByPlatform = { android: await checkAndroidProject(), ios: checkIosProject() };
  for (const [platform, results] of Object.entries(resultsByPlatform)) {
    for (const [statement, isTrue] of Object.entries(results)) {
      console.log(`${isTrue ? "pass" : "FAIL"}  ${platform}: ${statement}`);
      if (!isTrue) process.exitCode = 1;
    }
  }
}

void checkNativeProjects();
