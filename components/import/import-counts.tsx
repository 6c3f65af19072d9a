import type { ReactElement } from "react";
import { View } from "react-native";

import { Figure } from "@/components/ui/figure";
import { useFormatter } from "@/hooks/use-formatter";

interface ImportCountsProps {
  counts: { label: string; count: number }[];
}

export function ImportCounts({ counts }: ImportCountsProps): ReactElement {
  const { formatDecimal } = useFormatter();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {counts.map(({ label, count }) => (
        <Figure key={label} label={label} value={formatDecimal(count)} className="min-w-[30%]" />
      ))}
    </View>
  );
}
