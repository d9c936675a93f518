import { joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../app-text/AppText";
import { Tag } from "../tag/Tag";

export type CardContent = {
  title: string;
  /** Empty parts are left out. */
  metadata?: Parameters<typeof joinMetadata>[0];
  quantity?: string;
  tag?: string;
  artwork?: ReactNode;
};

type Props = CardContent & { onPress(): void };

export const ListCard = ({ title, metadata = [], quantity, tag, artwork, onPress }: Props): ReactNode => {
  const metadataText = joinMetadata(metadata);
  return (
    <Pressable
      role="button"
      aria-label={[title, metadataText, quantity, tag].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 border-2 border-foreground p-3 active:bg-surface"
    >
      {artwork}
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <AppText size="input" numberOfLines={2} className="flex-1">
            {title}
          </AppText>
          {tag ? <Tag label={tag} /> : null}
        </View>
        {metadataText ? (
          <AppText tone="secondary" numberOfLines={4}>
            {metadataText}
          </AppText>
        ) : null}
        {quantity ? <AppText>{quantity}</AppText> : null}
      </View>
    </Pressable>
  );
};
