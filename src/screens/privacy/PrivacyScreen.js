import { View } from "react-native";
import { Card } from "../../components/Card";
import { IconWell } from "../../components/IconWell";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";

const TOPICS = [
  {
    icon: "airplane-outline",
    title: "Nothing leaves your device",
    text: "Handspan has no account, ads or analytics, and makes no network calls. Your records go only where you share them.",
  },
  {
    icon: "key-outline",
    title: "Access only when needed",
    text: "Each tool asks for the camera, microphone or motion sensors when you first open it, and stops using them when you leave. Sound is never recorded, and an image joins History only when you save it.",
  },
  {
    icon: "cloud-outline",
    title: "Your device's own backup",
    text: "On iPhone and iPad, iCloud and computer backups include your records, images and settings. On Android, they are left out of Google's cloud backup, so use Back up in Settings to keep a copy.",
  },
  {
    icon: "logo-android",
    title: "Measuring on Android",
    text: "This application runs on Google Play Services for AR (ARCore), which is provided by Google and governed by the Google Privacy Policy. Your phone may need to download it once.",
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="About privacy">
      {TOPICS.map(({ icon, title, text }) => (
        <Card key={title}>
          <View className="flex-row items-center gap-3">
            <IconWell name={icon} size={40} />
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
          </View>
          <Text tone="secondary">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
