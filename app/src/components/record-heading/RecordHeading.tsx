import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";
import { Tag } from "../tag/Tag";

type Props = { title: string; subtitle?: string; tag?: string };

export const RecordHeading = ({ title, subtitle, tag }: Props): ReactNode => (
  <View className="gap-1">
    <View className="flex-row gap-2">
      <AppText role="heading" aria-level={2} size="title" className="flex-1">
        {title}
      </AppText>
      {tag ? <Tag label={tag} /> : null}
    </View>
    {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
  </View>
);
