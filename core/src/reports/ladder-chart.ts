import { scaleLinear } from "d3-scale";
import type { LadderPlot, LadderPoint } from "../ladder";
import type { UnitFormatter } from "../units";
import { html, type Html } from "./html";

const FONT_SIZE = 10;
const GLYPH_WIDTH = 5.2;

/** Draws `plot` as an SVG of `width` × `height` user units, with each charge's sample size under its label. */
export const renderLadderChart = (plot: LadderPlot, width: number, height: number, units: UnitFormatter): Html => {
  const { ticks, estimates, shots, isZeroBased } = plot;
  const [left, right, top, bottom] = [36, width - 4, 22, height - 44];
  const yValues = [...estimates, ...shots].flatMap(({ y, low = y, high = y }) => [low, high]);
  const [minimum, maximum] = [isZeroBased ? 0 : Math.min(...yValues), Math.max(...yValues)];
  const tickCount = Math.round((bottom - top) / (2.5 * FONT_SIZE));
  const scaleY = scaleLinear([minimum, maximum > minimum ? maximum : minimum + 1], [bottom, top]).nice(tickCount);
  const inset = (right - left) / ticks.length / 2;
  const scaleX = scaleLinear([ticks[0]!.x, ticks.at(-1)!.x], [left + inset, right - inset]);

  const labelledTicks: LadderPlot["ticks"] = [];
  for (const tick of ticks) {
    const previous = labelledTicks.at(-1);
    if (!previous || scaleX(tick.x) - scaleX(previous.x) > (tick.text.length + 1) * GLYPH_WIDTH)
      labelledTicks.push(tick);
  }

  const renderText = (x: number, y: number, anchor: string, text: string): Html =>
    html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
  const formatShotPath = ({ x, y }: LadderPoint): string => `M${scaleX(x) + 5} ${scaleY(y) - 2}l4 4m0 -4l-4 4`;
  const renderEstimate = ({ x, y, low, high }: LadderPoint): Html => {
    const interval =
      low === undefined || high === undefined ? "" : `M${scaleX(x) - 4} ${scaleY(low)}h8m-4 0V${scaleY(high)}m-4 0h8`;
    return html`<path class="estimate" d="M${scaleX(x) - 2.5} ${scaleY(y) - 2.5}h5v5h-5z${interval}" stroke="#000" />`;
  };

  return html`<svg
    role="img"
    aria-label="${plot.yTitle} by charge"
    viewBox="0 0 ${width} ${height}"
    font-size="${FONT_SIZE}"
  >
    <g font-weight="bold">${renderText(0, FONT_SIZE + 1, "start", plot.yTitle)}</g>
    ${scaleY
      .ticks(tickCount)
      .map((value) => [
        html`<path d="M${left} ${scaleY(value)}H${right}" stroke="#ccc" stroke-width="0.5" />`,
        renderText(left - 4, scaleY(value) + 3, "end", units.formatTrimmedNumber(value, 3)),
      ])}
    <path d="M${left} ${top}V${bottom}H${right}" fill="none" stroke="#000" />
    ${labelledTicks.map(({ x, text, sampleSize }) => [
      renderText(scaleX(x), bottom + 13, "middle", text),
      renderText(scaleX(x), bottom + 25, "middle", `n=${sampleSize}`),
    ])}
    ${renderText(right, bottom + 39, "end", plot.xTitle)}
    <path d="${shots.map(formatShotPath)}" stroke="#666" stroke-width="0.75" />
    ${estimates.map(renderEstimate)}
  </svg>`;
};
