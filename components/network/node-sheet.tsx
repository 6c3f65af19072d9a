import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConnectionList } from "@/components/network/connection-list";
import { RenameForm } from "@/components/network/rename-form";
import { Sheet } from "@/components/ui/sheet";
import { listConnections } from "@/lib/network-graph/connections";
import type { NetworkGraph } from "@/lib/network-graph/types";
import { getPlaceLabel } from "@/lib/timeline/labels";

interface NodeSheetProps {
  graph: NetworkGraph;
  placeId: string;
  onClose: () => void;
}

/** Renames a place, opens it, and lists its connections. It asks before it drops a typed name. */
export function NodeSheet({ graph, placeId, onClose }: NodeSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const [editState, setEditState] = useState<"unchanged" | "edited" | "confirming">("unchanged");
  const nodeIndex = graph.nodes.findIndex(({ place }) => place.id === placeId);
  if (nodeIndex < 0) return null;
  const { place } = graph.nodes[nodeIndex];
  const isConfirming = editState === "confirming";

  function requestClose(): void {
    if (editState === "unchanged") onClose();
    else setEditState(isConfirming ? "edited" : "confirming");
  }

  function handleEdit(isChanged: boolean): void {
    setEditState(isChanged ? "edited" : "unchanged");
  }

  return (
    <Sheet
      title={isConfirming ? t("place.unsaved.title") : getPlaceLabel(place, t)}
      onClose={requestClose}
    >
      <RenameForm
        place={place}
        offersDiscard={isConfirming}
        onEdit={handleEdit}
        onFinish={onClose}
      />
      {!isConfirming && <ConnectionList connections={listConnections(graph, nodeIndex)} />}
    </Sheet>
  );
}
