import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlaceNameField } from "@/components/place/place-name-field";
import { RadiusCard } from "@/components/place/radius-card";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { CATEGORY_ICONS } from "@/constants/icons";
import {
  type Coordinate,
  type Place,
  PLACE_CATEGORIES,
  type PlaceCategory,
} from "@/lib/domain/types";

interface PlaceFieldsProps {
  draft: Place;
  visitCenters: readonly Coordinate[];
  nameError: string | null;
  onChange: (changes: Partial<Place>) => void;
}

export function PlaceFields({
  draft,
  visitCenters,
  nameError,
  onChange,
}: PlaceFieldsProps): ReactElement {
  const { t } = useTranslation();

  /** Home and Work also fill an empty name, so marking them takes one tap. */
  function selectCategory(category: PlaceCategory): void {
    const isNameProposed = category !== "other" && !draft.name?.trim();
    onChange({ category, name: isNameProposed ? t(`place.category.${category}`) : draft.name });
  }

  return (
    <>
      <PlaceNameField
        value={draft.name ?? ""}
        errorMessage={nameError}
        onChangeText={(name) => onChange({ name })}
      />
      <SegmentedControl
        label={t("place.categoryTitle")}
        options={PLACE_CATEGORIES.map((value) => ({
          value,
          label: t(`place.category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={draft.category}
        onChange={selectCategory}
      />
      <RadiusCard
        place={draft}
        visitCenters={visitCenters}
        onChange={(radiusM) => onChange({ radiusM })}
      />
    </>
  );
}
