import { createDataView } from "../data-view";
import { createTruncationError } from "./errors";

const HEADER_LENGTH = 4;
const MAX_RECORD_LENGTH = 8224;

// Record types of BIFF8, by their names in [MS-XLS].
const CELL_TYPES = {
  FORMULA: 0x0006,
  MUL_RK: 0x00bd,
  R_STRING: 0x00d6,
  LABEL_SST: 0x00fd,
  NUMBER: 0x0203,
  LABEL: 0x0204,
  BOOL_ERR: 0x0205,
  STRING: 0x0207,
  RK: 0x027e,
};
/** The other records that may stand between two cells. */
const CELL_TABLE_TYPES = {
  CONTINUE: 0x003c,
  UNCALCED: 0x005e,
  MUL_BLANK: 0x00be,
  DB_CELL: 0x00d7,
  BLANK: 0x0201,
  ROW: 0x0208,
  ARRAY: 0x0221,
  TABLE: 0x0236,
  SHR_FMLA: 0x04bc,
};
/** The other records that the value and the format of a cell depend on. */
const STRUCTURE_TYPES = {
  EOF: 0x000a,
  DATE_1904: 0x0022,
  FILE_PASS: 0x002f,
  CONTINUE: CELL_TABLE_TYPES.CONTINUE,
  CODE_PAGE: 0x0042,
  BOUND_SHEET: 0x0085,
  XF: 0x00e0,
  SST: 0x00fc,
  DIMENSIONS: 0x0200,
  FORMAT: 0x041e,
  BOF: 0x0809,
};
const cellTypes = new Set(Object.values(CELL_TYPES));
const cellTableTypes = new Set(Object.values({ ...CELL_TYPES, ...CELL_TABLE_TYPES }));
const parsedTypes = new Set(Object.values({ ...CELL_TYPES, ...STRUCTURE_TYPES }));

const FORMULA_TOKENS_OFFSET = 22;
/** SheetJS skips a record of this type, and the tokens of a formula that declares this length. */
const SKIPPED_TYPE = CELL_TABLE_TYPES.DB_CELL;
const SKIPPED_TOKENS_LENGTH = 0xffff;

type RecordHeader = { offset: number; type: number; length: number };

const createRecordError = (): Error => createTruncationError("a record is corrupt");

const listRecords = (view: DataView): RecordHeader[] => {
  const records: RecordHeader[] = [];
  for (let offset = 0; offset + HEADER_LENGTH <= view.byteLength;) {
    const length = view.getUint16(offset + 2, true);
    records.push({ offset, type: view.getUint16(offset, true), length });
    offset += HEADER_LENGTH + length;
    if (length > MAX_RECORD_LENGTH || offset > view.byteLength) throw createRecordError();
  }
  return records;
};

/**
 * Refuses a corrupt sequence of records, and marks in `stream` everything but the cells' values as to be skipped.
 * SheetJS can loop without end on the formula tokens or the cell ranges of a corrupt record.
 */
export const sanitizeRecords = (stream: Uint8Array): void => {
  const view = createDataView(stream);
  const records = listRecords(view);
  if (records.filter(({ type }) => type === STRUCTURE_TYPES.SST).length > 1) throw createRecordError();
  const isCell = (index: number): boolean => cellTypes.has(records[index]?.type ?? 0);
  records.forEach(({ offset, type, length }, index) => {
    if (!cellTableTypes.has(type) && isCell(index - 1) && isCell(index + 1)) throw createRecordError();
    if (!parsedTypes.has(type)) view.setUint16(offset, SKIPPED_TYPE, true);
    if (type !== CELL_TYPES.FORMULA) return;
    if (length < FORMULA_TOKENS_OFFSET) throw createRecordError();
    view.setUint16(offset + HEADER_LENGTH + FORMULA_TOKENS_OFFSET - 2, SKIPPED_TOKENS_LENGTH, true);
  });
};
