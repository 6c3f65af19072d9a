import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { endOfYear } from "date-fns/endOfYear";
import { isSameMonth } from "date-fns/isSameMonth";
import { startOfYear } from "date-fns/startOfYear";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/hooks/use-formatter";

interface YearGridProps {
  selectedMonth: Date;
  latestMonth: Date;
  onSelect: (month: Date) => void;
}

/** The twelve months of the year of `selectedMonth`. */
export function YearGrid({ selectedMonth, latestMonth, onSelect }: YearGridProps): ReactElement {
  const { formatDate } = useFormatter();
  const months = eachMonthOfInterval({
    start: startOfYear(selectedMonth),
    end: endOfYear(selectedMonth),
  });
  return (
    <View className="flex-row flex-wrap">
      {months.map((month) => (
        <Touchable
          key={month.getMonth()}
          aria-label={formatDate(month.getTime(), "monthYear")}
          disabled={month > latestMonth}
          onPress={() => onSelect(month)}
          className={mergeClassNames(
            "min-h-[77px] w-1/3 justify-center rounded-[14px] border-2",
            isSameMonth(month, selectedMonth) ? "border-textPrimary" : "border-cardBackground",
          )}
        >
          <AppText variant="label" isCentered>
            {formatDate(month.getTime(), "monthShort")}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
