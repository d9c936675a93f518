const drawCircle = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** Line drawings on a 120 × 72 grid. */
export const ARTWORK_PATHS = {
  cloverleaf: drawCircle(60, 24, 18) + drawCircle(46, 48, 18) + drawCircle(74, 48, 18),
  rifle:
    "M2 36l20 1 4 2 7-4h53v4l-24 3H38l-7 2-3 6-5-2L3 53zM86 35h32v2H86M39 42v4h8v-4M52 42v4h9v-4M33 24h7l3 2h16l5-3h8v8h-8l-5-2H43l-3 1h-7zM46 29v6M57 29v6M51 26v-3M38 35l-2 4",
  pistol:
    "M24 12h74v13H22V15zM27 12V9h4v3M92 12V9h3v3M29 16v5M33 16v5M37 16v5M56 12v5h12v-5M22 25l-3 4q10 0 8 9l-7 24 20 2 7-22h17q4 0 4-4v-6h28v-7M47 42l3-10h18M56 32q-1 4 2 7",
  shotgun:
    "M2 36l21-2 3 1 9-6h83v3H56M56 29v10H35l-6 3-2 4-4-1L3 53 2 36M56 35h8M64 33h26v8H64zM70 35v4M75 35v4M80 35v4M85 35v4M90 35h16v3H90M36 39v5h8v-5M42 33h9M115 29v-2",
  optic:
    "M8 27h18l7 4h44l14-8h21v26H91l-14-8H33l-7 4H8zM26 27v18M91 23v26M106 23v26M49 31V20h12v11M53 20v6M57 20v6M39 41v9M71 41v9M34 50h42" +
    drawCircle(55, 36, 3),
  ammo: "M12 26h4v2h3l2-2 50 1 7 4h9v10h-9l-7 4-50 1-2-2h-3v2h-4zM71 27v18M87 31q13 0 23 5-10 5-23 5",
  suppressor:
    "M22 25h82l4 3v16l-4 3H22zM22 29h-8v14h8M14 33H4M14 39H4M30 25v22M46 30l6 6-6 6M60 30l6 6-6 6M74 30l6 6-6 6M88 30l6 6-6 6",
  magazine: "M42 12h26q0 26 12 45l-23 11Q42 44 42 12zM45 12V6h14l8 3-8 3M51 20q2 21 10 38M60 20q2 19 9 35",
  range:
    "M38 4h44v44H38zM44 48v20M76 48v20M30 68h60" +
    drawCircle(60, 26, 16) +
    drawCircle(60, 26, 9) +
    drawCircle(60, 26, 2),
  note: "M38 6h32l12 12v48H38zM70 6v12h12M46 28h28M46 37h28M46 46h28M46 55h16",
  trajectory: "M8 56h104M8 50Q56-8 106 44M106 34v22M100 44h12",
  powder: "M50 4h20v9H50zM52 13L42 22v46h36V22L68 13M42 32h36M42 56h36M51 41h18M51 47h12",
  primer: drawCircle(60, 36, 26) + drawCircle(60, 36, 20) + drawCircle(60, 36, 5) + "M60 31V16M56 39l-13 7M64 39l13 7",
  brass: "M14 22h5v3h4l3-3 56 2 10 5h14v14H92l-10 5-56 2-3-3h-4v3h-5zM26 22v28M82 24v24M92 29v14",
  bullet: "M14 29l14-5h32q30 0 48 12-18 12-48 12H28l-14-5zM28 24v24M54 24v24M58 24v24",
  ladder:
    "M14 4v62h96M26 38h10M31 38v20M26 58h10M47 28h10M52 28v22M47 50h10M68 20h10M73 20v20M68 40h10M89 8h10M94 8v22M89 30h10",
} as const;
