import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../components/IconButton";
import { ToolScreen } from "../../components/ToolScreen";
import { CategoryChips } from "./CategoryChips";
import { CategorySheet } from "./CategorySheet";
import { InputCard } from "./InputCard";
import { RecentConversions } from "./RecentConversions";
import { RelatedValues } from "./RelatedValues";
import { ResultCard } from "./ResultCard";
import { UnitSheet } from "./UnitSheet";
import { useConverter } from "./useConverter";
import { useRecentConversions } from "./useRecentConversions";

export function UnitConverterScreen() {
  const { isLoading } = useRecentConversions();
  return <ToolScreen isScrollable={false}>{!isLoading && <Converter />}</ToolScreen>;
}

function Converter() {
  const converter = useConverter();
  const { category, fromUnit, toUnit } = converter;
  const [openSheetName, setOpenSheetName] = useState(null);
  const scrollViewRef = useRef(null);
  const insets = useSafeAreaInsets();
  const closeSheet = () => setOpenSheetName(null);

  function handleRestore(conversion) {
    converter.restoreConversion(conversion);
    scrollViewRef.current.scrollTo({ y: 0 });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ gap: 10, paddingHorizontal: 16, paddingBottom: Math.max(insets.bottom, 16) }}
      >
        <CategoryChips
          category={category}
          onSelect={converter.selectCategory}
          onShowAll={() => setOpenSheetName("category")}
        />
        <View>
          <InputCard
            unit={fromUnit}
            text={converter.text}
            error={converter.error}
            onChangeText={converter.setText}
            onSubmit={converter.commitConversion}
            onPressUnit={() => setOpenSheetName("fromUnit")}
          />
          <View className="z-10 -my-[22px] mr-11 self-end rounded-full bg-background p-1">
            <IconButton icon="swap-vertical" label="Swap units" variant="accent" onPress={converter.swapUnits} />
          </View>
          <ResultCard
            unit={toUnit}
            output={converter.output}
            onCopy={converter.commitConversion}
            onPressUnit={() => setOpenSheetName("toUnit")}
          />
        </View>
        <RelatedValues
          input={converter.input}
          fromUnit={fromUnit}
          toUnit={toUnit}
          onSelectUnit={converter.selectToUnit}
        />
        <RecentConversions onRestore={handleRestore} />
      </ScrollView>
      {openSheetName === "category" && (
        <CategorySheet
          category={category}
          onSelectCategory={converter.selectCategory}
          onSelectUnit={converter.selectFromUnit}
          onClose={closeSheet}
        />
      )}
      {openSheetName === "fromUnit" && (
        <UnitSheet
          title="Convert from"
          selectedUnit={fromUnit}
          onSelect={converter.selectFromUnit}
          onClose={closeSheet}
        />
      )}
      {openSheetName === "toUnit" && (
        <UnitSheet title="Convert to" selectedUnit={toUnit} onSelect={converter.selectToUnit} onClose={closeSheet} />
      )}
    </>
  );
}
