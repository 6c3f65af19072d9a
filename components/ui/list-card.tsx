import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";

export function ListSeparator(): ReactElement {
  return <View className="mx-4 h-px bg-outline" />;
}

/** A card with a separator between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="p-0">
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <ListSeparator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
