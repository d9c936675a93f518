import { joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components";
import { useChildRows, useLogbookQuery, useUnits } from "../../../hooks";
import { GLYPH_WIDTH_RATIO } from "../../../theme";

const WINDOW_HEIGHT_FRACTION = 0.21;
/** "1234.5" and a margin. */
const MAX_CHARACTER_COUNT = 6.5;
/** Digits have no descenders, so the line can be lower than the font size. A decimal comma has one. */
const DIGIT_OVERLAP_FRACTION = 0.12;

type Props = { stringId: string };

/** Sized by the window, to be read from behind the rifle. */
export const LastVelocity = ({ stringId }: Props): ReactNode => {
  const units = useUnits();
  const { width, height } = useWindowDimensions();
  const shots = useChildRows("shots", stringId);
  const { avgFps, sdFps } = useLogbookQuery((logbook) => logbook.getShotSummary(stringId), [stringId]);
  const velocityFps = shots.at(-1)?.velocityFps ?? null;
  const valueText = units.formatValue("velocity", velocityFps);
  const fontSize = Math.floor(
    Math.min(height * WINDOW_HEIGHT_FRACTION, width / (MAX_CHARACTER_COUNT * GLYPH_WIDTH_RATIO)),
  );
  const margin = -fontSize * DIGIT_OVERLAP_FRACTION;
  const deviationFps = velocityFps === null || avgFps === null || sdFps === null ? null : velocityFps - avgFps;
  const caption = joinMetadata([
    `Shot ${shots.length}`,
    velocityFps === null ? "no reading" : deviationFps === null && units.getUnit("velocity").symbol,
    deviationFps !== null &&
      `${units.formatQuantity("velocity", Math.abs(deviationFps))} ${deviationFps < 0 ? "under" : "over"} average`,
  ]);

  return (
    <View accessible role="group" aria-label={`Last velocity: ${valueText}`} className="items-center">
      <AppText
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight: fontSize,
          marginTop: margin,
          marginBottom: valueText.includes(",") ? 0 : margin,
        }}
      >
        {valueText}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {shots.length === 0 ? "Ready for the first shot" : caption}
      </AppText>
    </View>
  );
};
