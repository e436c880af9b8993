import { Modal, ScrollView, View } from "react-native";
import { Icon } from "./Icon";
import { Text, useToneColor } from "./Text";

/** A centered dialog with a round status icon, open while it is mounted. Android's back button calls `onClose`. */
export function Dialog({ icon, tone = "accent", title, message, onClose, children }) {
  const color = useToneColor(tone);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <ScrollView className="bg-black/60" contentContainerClassName="grow items-center justify-center p-6">
        <View className="w-full max-w-[360px] gap-2 rounded-panel border border-separator bg-sheet p-5">
          <View
            className="mb-1 size-14 items-center justify-center self-center rounded-full"
            style={{ backgroundColor: `${color}24` }}
          >
            <Icon name={icon} size={28} tone={tone} />
          </View>
          <Text role="heading" variant="subtitle" className="text-center">
            {title}
          </Text>
          <Text tone="secondary" className="mb-2 text-center">
            {message}
          </Text>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}
