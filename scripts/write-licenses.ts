import fs from "node:fs";

import { readDependencyLicenses } from "@/scripts/dependency-licenses";

fs.writeFileSync(
  "constants/licenses.json",
  `${JSON.stringify(readDependencyLicenses(), null, 2)}\n`,
);
