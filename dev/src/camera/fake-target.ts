import type { FramePoint } from "@cloverleaf/app/services/camera";

/** A 10-inch square card with a 4-inch bull at the centre of the frame, shot with a .308. */
export const FAKE_TARGET = { width: 800, height: 600, pxPerInch: 50, holeDiameterPx: 15.4 } as const;

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Returns the position of a shot on a spiral 1 inch low and 0.5 inch right, on which no two holes overlap. */
export const getShotPosition = (shotIndex: number): FramePoint => {
  const { width, height, pxPerInch } = FAKE_TARGET;
  const radiusIn = 0.36 * Math.sqrt(shotIndex + 0.5);
  const xIn = 0.5 + radiusIn * Math.cos(shotIndex * GOLDEN_ANGLE);
  const yIn = 1 + radiusIn * Math.sin(shotIndex * GOLDEN_ANGLE);
  return { x: 0.5 + (xIn * pxPerInch) / width, y: 0.5 + (yIn * pxPerInch) / height };
};

export const drawTargetSvg = (holes: readonly FramePoint[], shakePx = { x: 0, y: 0 }): string => {
  const { width, height, pxPerInch, holeDiameterPx } = FAKE_TARGET;
  const rings = [0.5, 1, 1.5, 2.5, 3, 3.5, 4, 4.5].map(
    (radiusIn) =>
      `<circle r="${radiusIn}" fill="none" stroke="${radiusIn < 2 ? "#ddd" : "#333"}" stroke-width="0.03"/>`,
  );
  const holeCircles = holes.map(
    ({ x, y }) =>
      `<circle cx="${x * width}" cy="${y * height}" r="${holeDiameterPx / 2}" fill="#8c7556" stroke="#555"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#9a8262"/>
    <g transform="translate(${shakePx.x} ${shakePx.y})">
      <g transform="translate(${width / 2} ${height / 2}) scale(${pxPerInch})">
        <rect x="-5" y="-5" width="10" height="10" fill="#e9e5d6"/>
        <circle r="2" fill="#202020"/>${rings.join("")}
      </g>${holeCircles.join("")}
    </g>
  </svg>`;
};
