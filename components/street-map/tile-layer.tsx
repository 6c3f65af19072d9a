import type { ReactElement } from "react";
import { Image, View, type ViewStyle } from "react-native";

import { useAppearance } from "@/hooks/use-appearance";
import type { LoadedTile } from "@/hooks/use-map-tiles";
import type { Bounds } from "@/lib/geo/route-geometry";
import { getTileKey, projectTile } from "@/lib/map-tiles/tile-grid";
import type { Camera } from "@/lib/map-view/camera";

/** The tiles have one light, colorful style. Fading them into the card keeps the routes in front. */
const TILE_OPACITIES = { light: 0.8, dark: 0.25 };

/** Tiles overlap by 1 dp, because antialiased edges would leave a seam between them. */
function getTileStyle({ minX, minY, maxX, maxY }: Bounds): ViewStyle {
  const left = Math.round(minX);
  const top = Math.round(minY);
  return {
    position: "absolute",
    left,
    top,
    width: Math.round(maxX) - left + 1,
    height: Math.round(maxY) - top + 1,
  };
}

export function TileLayer({
  tiles,
  camera,
}: {
  tiles: LoadedTile[];
  camera: Camera;
}): ReactElement {
  const { palette, paletteName } = useAppearance();
  return (
    <>
      {tiles.map((tile) => (
        <View
          key={getTileKey(tile)}
          testID="map-tile"
          style={[
            getTileStyle(projectTile(camera, tile)),
            { backgroundColor: palette.cardBackground },
          ]}
        >
          <Image
            source={{ uri: tile.uri }}
            resizeMode="stretch"
            fadeDuration={0}
            style={{ flex: 1, opacity: TILE_OPACITIES[paletteName] }}
          />
        </View>
      ))}
    </>
  );
}
