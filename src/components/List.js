import { Children, Fragment } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

const ROW_CLASS_NAME = "min-h-13 flex-row items-center gap-3 px-4 py-2";

export function ListSeparator() {
  return <View className="mx-4 h-px bg-separator" />;
}

/** A card of rows with separators between them. */
export function ListGroup({ children }) {
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <ListSeparator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/**
 * A row with a `label`, and optionally a `caption` under it, a `leading` element, and a `value` text or `children`
 * at its end. With `onPress`, it is a button that ends in `trailingIcon` (null for none).
 */
export function ListRow({
  label,
  caption,
  value,
  leading,
  tone = "primary",
  isEmphasized = false,
  trailingIcon = "chevron-forward",
  onPress,
  children,
  ...props
}) {
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="min-w-24 shrink grow basis-0">
          <Text tone={tone} weight={leading && caption ? "semibold" : "regular"}>
            {label}
          </Text>
          {caption ? (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            isNumeric
            variant={isEmphasized ? "heading" : "body"}
            tone={isEmphasized ? "primary" : "secondary"}
            className="max-w-[60%] text-right"
          >
            {value}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[label, caption, value].filter(Boolean).join(", ")}
      onPress={onPress}
      className={`${ROW_CLASS_NAME} active:bg-track`}
      {...props}
    >
      {content}
      {trailingIcon && <Icon name={trailingIcon} size={17} tone="secondary" />}
    </Pressable>
  );
}
