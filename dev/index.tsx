import "@expo/metro-runtime";
import "@/dev/preview/preview.css";

import { registerRootComponent } from "expo";

import { ControlPanel } from "@/dev/panel/control-panel";
import { startDevSession } from "@/dev/preview/dev-session";
import { PhoneFrame } from "@/dev/preview/phone-frame";
import { parseUrlOptions } from "@/dev/preview/url-options";

void startDevSession(parseUrlOptions(window.location.search)).then((session) => {
  Object.assign(window, { devSession: session });
  registerRootComponent(() => (
    <div className="preview">
      <PhoneFrame session={session} />
      <ControlPanel session={session} />
    </div>
  ));
});
