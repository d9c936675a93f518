import { computeGroupLayout, createTargetMapping, formatGroupSize, type GroupLayout, type Point } from "../../groups";
import { clampValue } from "../../math";
import type { ImagePoint } from "../../schema";
import type { UnitFormatter } from "../../units";
import { html, type Html } from "../html";
import type { ReportTarget } from "./report-data";

/** More close-ups than this do not fit beside the photo. */
const MAX_CLOSE_UP_COUNT = 9;

/** A rectangle of the photo, in pixels. `unitPx` is the width of a stroke, which scales every symbol and label. */
type FigureView = { x: number; y: number; width: number; height: number; unitPx: number };
type CaptionedLayout = GroupLayout & { caption: string };

const renderCircle = ({ x, y }: Point, radius: number): Html => html`<circle cx="${x}" cy="${y}" r="${radius}" />`;

const renderLabel = ({ x, y }: Point, fontSize: number, text: string | number): Html =>
  html`<text x="${x}" y="${y}" font-size="${fontSize}" stroke-width="${fontSize / 3.5}">${text}</text>`;

/** Returns the photo with its marks, and a close-up of each group. `imageId` must be unique in the document. */
export const renderTargetFigure = (target: ReportTarget, imageId: string, units: UnitFormatter): Html => {
  const { photo, imageUri, bulletDiameterIn, holes, groups } = target;
  const { widthPx, heightPx } = photo;
  const { mapping } = createTargetMapping(photo);
  const convertToPixels = ({ x, y }: ImagePoint): Point => ({ x: x * widthPx, y: y * heightPx });
  const circles = holes.map((hole) => ({
    ...hole,
    ...convertToPixels(hole),
    radius: mapping && bulletDiameterIn ? mapping.computeHoleDiameterPx(bulletDiameterIn, hole) / 2 : null,
  }));
  const layouts = groups.flatMap((group, index): CaptionedLayout[] => {
    const parts = [groups.length > 1 && index + 1, group.sizeIn !== null && formatGroupSize(group, units)];
    return mapping ? [{ ...computeGroupLayout(group, mapping), caption: parts.filter(Boolean).join(": ") }] : [];
  });

  const renderGroupShapes = (layout: GroupLayout, unitPx: number): Html => {
    const center = convertToPixels(layout.center);
    const aim = layout.aimPoint && convertToPixels(layout.aimPoint);
    const [arm, crossSide] = [8 * unitPx, 4 * unitPx];
    return html`<polyline points="${layout.sizeLine.map(convertToPixels).map(({ x, y }) => `${x},${y} `)}" />
      <path
        d="${`M${center.x - crossSide / 2} ${center.y - crossSide / 2}l${crossSide} ${crossSide}m0 ${-crossSide}l${-crossSide} ${crossSide}`}"
      />
      ${aim && [renderCircle(aim, arm / 2), html`<path d="${`M${aim.x - arm} ${aim.y}h${2 * arm}M${aim.x} ${aim.y - arm}v${2 * arm}`}" />`]}`;
  };

  const renderView = (
    { x, y, width, height, unitPx }: FigureView,
    image: Html,
    viewLayouts: CaptionedLayout[],
  ): Html => {
    const shapes = [
      circles.map((circle) => renderCircle(circle, circle.radius ?? 4 * unitPx)),
      viewLayouts.map((layout) => renderGroupShapes(layout, unitPx)),
    ];
    const fontSize = 10 * unitPx;
    const renderCaption = ({ caption, captionPoint }: CaptionedLayout): Html => {
      // Half the width of the text, estimated so that a caption near an edge is moved inside the view.
      const inset = 0.29 * fontSize * caption.length;
      const point = convertToPixels(captionPoint);
      const position = {
        x: clampValue(point.x, x + inset, x + width - inset),
        y: Math.max(point.y - 3 * unitPx, y + fontSize),
      };
      return renderLabel(position, fontSize, caption);
    };
    return html`<svg viewBox="${x} ${y} ${width} ${height}" preserveAspectRatio="xMinYMin">
      ${imageUri ? image : html`<rect width="${widthPx}" height="${heightPx}" fill="#eee" />`}
      <g fill="none" stroke="#fff" stroke-width="${2.6 * unitPx}">${shapes}</g>
      <g fill="none" stroke="#000" stroke-width="${unitPx}">${shapes}</g>
      ${circles.map(({ x, y, radius, shotNumber }) => {
        const numberSize = 1.2 * (radius ?? 4 * unitPx);
        return shotNumber !== undefined && renderLabel({ x, y: y + numberSize / 3 }, numberSize, shotNumber);
      })}
      ${viewLayouts.map(renderCaption)}
    </svg>`;
  };

  // The close-ups reference the photo, so that its data is in the document once.
  const renderCloseUp = (layout: CaptionedLayout): Html => {
    const corners = layout.closeUpCorners.map(convertToPixels);
    const [x, y] = [Math.min(...corners.map((corner) => corner.x)), Math.min(...corners.map((corner) => corner.y))];
    const side = Math.max(...corners.flatMap((corner) => [corner.x - x, corner.y - y]));
    return renderView({ x, y, width: side, height: side, unitPx: side / 150 }, html`<use href="#${imageId}" />`, [
      layout,
    ]);
  };

  const overview = renderView(
    { x: 0, y: 0, width: widthPx, height: heightPx, unitPx: Math.max(widthPx, heightPx) / 440 },
    html`<image id="${imageId}" width="${widthPx}" height="${heightPx}" href="${imageUri}" />`,
    layouts,
  );
  const hasCloseUps = layouts.length > 0 && layouts.length <= MAX_CLOSE_UP_COUNT;
  const gridStyle = `grid-template-columns: repeat(${Math.ceil(Math.sqrt(layouts.length))}, 1fr)`;
  return html`<div class="figure">
    <div class="overview">${overview}</div>
    ${hasCloseUps && html`<div class="close-ups" style="${gridStyle}">${layouts.map(renderCloseUp)}</div>`}
  </div>`;
};
