import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PlaceEditorScreen } from "@/components/place/place-editor-screen";
import { MissingContent } from "@/components/ui/missing-content";
import { StackScreen } from "@/components/ui/screen";
import { useRuntime } from "@/hooks/use-runtime";
import { createUnnamedPlace } from "@/lib/domain/places";

const parametersSchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
});

/** Names a line's endpoint. The place is created only on Save. */
export default function NewPlaceRoute(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const { data: coordinate } = parametersSchema.safeParse(useLocalSearchParams());
  const [place] = useState(() => coordinate && createUnnamedPlace(coordinate, clock.getNowMs()));
  if (!place) {
    return (
      <StackScreen title={t("place.title")}>
        <MissingContent />
      </StackScreen>
    );
  }
  return <PlaceEditorScreen place={place} visitCenters={[]} isNameRequired />;
}
