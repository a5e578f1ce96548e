// Load this with import(). As one lazy entry, it keeps the parsers out of the web's first load.
export { isWorkbook, readSheets } from '@latchway/shared/sheets/read';
export { CSV_MEDIA_TYPE, writeCsv } from '@latchway/shared/sheets/write-csv';
