import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui/text-field";
import { MAX_PLACE_NAME_LENGTH } from "@/lib/domain/types";

export function PlaceNameField(
  fieldProps: Omit<ComponentProps<typeof TextField>, "label">,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("place.name")}
      placeholder={t("place.unnamed")}
      maxLength={MAX_PLACE_NAME_LENGTH}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
