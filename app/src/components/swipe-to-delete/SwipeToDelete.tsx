import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { AppText } from "../app-text/AppText";
import { Deferred } from "../deferred/Deferred";

const ACTIVATION_DISTANCE = 16;
const DELETION_DISTANCE = 110;

type Props = PropsWithChildren<{ onDelete(): void }>;

/** Calls `onDelete` when its row is swiped to the left. It keeps no state between swipes, so a list can recycle it. */
export const SwipeToDelete = ({ onDelete, children }: Props): ReactNode => {
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const swipe = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => {
      offsetX.set(Math.min(event.translationX, 0));
    })
    .onEnd((event, isCompleted) => {
      const isDeleted = isCompleted && event.translationX < -DELETION_DISTANCE;
      offsetX.set(isDeleted ? 0 : withTiming(0));
      if (isDeleted) scheduleOnRN(onDelete);
    });

  return (
    <View className="overflow-hidden">
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          {children}
          <Deferred>
            <View aria-hidden className="absolute inset-y-0 left-full w-full justify-center bg-foreground px-4">
              <AppText tone="inverse" className="uppercase">
                Delete
              </AppText>
            </View>
          </Deferred>
        </Animated.View>
      </GestureDetector>
    </View>
  );
};
