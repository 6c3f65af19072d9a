import licenses from "@/constants/licenses.json";
import { readDependencyLicenses } from "@/scripts/dependency-licenses";

test("lists the installed runtime dependencies, as `npm run licenses` writes them", () => {
  expect(licenses).toEqual(readDependencyLicenses());
});
